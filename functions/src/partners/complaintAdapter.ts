import type { Complaint, IsoTime, Ride } from '@kitna/core';
import type { AdapterData, PartnerCall } from './adapter';

/** `close` follows the rider's `accept` or `close`. The complaint's status says which. */
export type ComplaintAction = 'open' | 'escalate' | 'close';

export interface ComplaintCall extends PartnerCall {
  /** Its `id` is also the idempotency key of the partner's complaint. */
  complaint: Complaint;
  ride: Ride;
  rider: { name: string; phone?: string };
  /** The adapter's state for the ride, as it was when the complaint was raised. */
  rideState: AdapterData;
}

export interface ComplaintReply {
  /** An `answer` proposes a resolution. A `question` asks the rider for more details. */
  type: 'answer' | 'question';
  /** By the partner's clock. A reply is ignored unless it is later than the last one. */
  repliedAt: IsoTime;
  message?: string;
  /** In rupees. Null for a refund whose amount the partner does not state. */
  refund?: number | null;
}

export interface ComplaintAdapter {
  /** Resolves once the partner has `action`. Safe to repeat: Kitna retries after any error. */
  send: (call: ComplaintCall, action: ComplaintAction) => Promise<void>;
  /** The partner's latest reply. Null if there is none, or if it arrives through `ComplaintHost`. */
  fetchReply: (call: ComplaintCall) => Promise<ComplaintReply | null>;
}

export interface ComplaintHost {
  /**
   * Records that the partner has the complaint, and applies `reply` if there is one. It is ignored
   * unless the complaint exists and is that partner's.
   */
  pushComplaintReply: (
    complaint: { riderId: string; complaintId: string; partnerId: string },
    reply: ComplaintReply | null,
  ) => Promise<void>;
}
