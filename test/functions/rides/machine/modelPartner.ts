import { isCancellable, isUnfinished, toIso, type RideStatus, type RideUpdate } from '@kitna/core';
import type { CancelResult } from '../../../../functions/src/partners/adapter';

export const PARTNER_MOVES = ['advance', 'dropDriver', 'cancel', 'doubleFare'] as const;
export type PartnerMove = (typeof PARTNER_MOVES)[number];

const NEXT_STATUS: Partial<Record<RideStatus, RideStatus>> = {
  searching: 'assigned',
  assigned: 'arriving',
  arriving: 'on_trip',
  on_trip: 'completed',
};

/** The partner's side of one ride. It keeps the adapter's contract, and is never wrong. */
export class ModelPartner {
  /** Undefined until a booking request has arrived. */
  status?: RideStatus;
  hasStartedTrip = false;
  /** What cancelling costs now. Undefined if the partner states no fee. */
  fee?: number;
  chargedFee?: number;
  cancelledBy?: 'rider' | 'partner';
  private driverNumber = 0;
  private fare = { fareMin: 150, fareMax: 170 };

  get holdsLiveBooking(): boolean {
    return this.status !== undefined && isUnfinished({ status: this.status });
  }

  get canCancel(): boolean {
    return this.status !== undefined && isCancellable({ status: this.status });
  }

  book(): void {
    this.status ??= 'searching';
  }

  cancel(maxFee: number): CancelResult | 'refused' {
    if (this.status === 'on_trip' || this.status === 'completed') return 'refused';
    if (this.canCancel) {
      if (this.fee !== undefined && this.fee > maxFee)
        return { outcome: 'fee_above_limit', fee: this.fee };
      Object.assign(this, { status: 'cancelled', cancelledBy: 'rider', chargedFee: this.fee });
    }
    return { outcome: 'cancelled', fee: this.chargedFee };
  }

  move(move: PartnerMove): void {
    if (!this.status || !this.holdsLiveBooking) return;
    if (move === 'advance') this.status = NEXT_STATUS[this.status];
    this.hasStartedTrip ||= this.status === 'on_trip';
    if (move === 'cancel') Object.assign(this, { status: 'cancelled', cancelledBy: 'partner' });
    if (move === 'doubleFare') this.fare = { fareMin: 300, fareMax: 340 };
    if (move === 'dropDriver' && this.canCancel) {
      this.status = 'searching';
      this.driverNumber += 1;
    }
  }

  createUpdate(now: number): RideUpdate | undefined {
    const { status, fare, cancelledBy, chargedFee, driverNumber } = this;
    if (!status) return undefined;
    const update = { status, fare, cancelledBy, cancelFee: chargedFee, reportedAt: toIso(now) };
    if (status === 'searching' || status === 'cancelled') return update;
    return {
      ...update,
      driver: { name: `Driver ${driverNumber}`, plate: `KA 01 AB ${driverNumber}` },
      position: { lat: 12.9 + (now % 1e6) / 1e7, lng: 77.6 },
      fareFinal: status === 'completed' ? fare.fareMin : undefined,
    };
  }
}
