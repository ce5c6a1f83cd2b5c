import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { PartnerRefusal } from '../../../functions/src/partners/adapter';
import { cancel, cancellationFee } from '../../../functions/src/partners/ondc/cancelling';
import { createSellerError } from '../../../functions/src/partners/ondc/protocol';
import { DRIVER, orderCallback, quoteOf } from '../../ondc/fixtures';
import { CONFIRMED, stubSession } from './stubSession';

describe('cancelling', () => {
  const charged = (state: string) =>
    orderCallback(state, DRIVER, { quote: quoteOf('200', { CANCELLATION_CHARGES: '30' }) });

  it('asks the fee by a soft cancel alone', async () => {
    const seller = stubSession(CONFIRMED, charged('RIDE_ASSIGNED'));
    expect(await cancellationFee(seller)).toBe(30);
    expect(seller.sent).toMatchObject([{ message: { descriptor: { code: 'SOFT_CANCEL' } } }]);
  });

  it("cancels the order when Kitna's own wait for a driver runs out", async () => {
    const seller = stubSession(
      CONFIRMED,
      orderCallback('RIDE_CONFIRMED'),
      orderCallback('RIDE_CANCELLED'),
    );
    expect(await cancel(seller, 'no_driver')).toEqual({ fee: 0 });
    expect(seller.sent[1]?.message).toMatchObject({
      cancellation_reason_id: '000',
      descriptor: { code: 'CONFIRM_CANCEL' },
    });
  });

  it('goes ahead when only the soft cancel is refused', async () => {
    const seller = stubSession(CONFIRMED, createSellerError('30000'), charged('RIDE_CANCELLED'));
    expect(await cancel(seller, 'rider')).toEqual({ fee: 30 });
    expect(seller.sent[1]?.message).toMatchObject({ descriptor: { code: 'CONFIRM_CANCEL' } });
  });

  it('sends CONFIRM_CANCEL when SOFT_CANCEL gets no callback within 5 s', async () => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const session = stubSession(CONFIRMED, charged('RIDE_CANCELLED'));
    vi.spyOn(session, 'ask').mockReturnValueOnce(new Promise(() => {}));

    const result = cancel(session, 'rider');
    await vi.advanceTimersByTimeAsync(5000);

    expect(await result).toEqual({ fee: 30 });
  });

  it.each(['30016', '30022', '31001'])(
    'does not treat the transient error %s as a refusal',
    async code => {
      const session = stubSession(
        CONFIRMED,
        createSellerError(code),
        createSellerError(code),
        charged('RIDE_ASSIGNED'),
      );

      await expect(cancel(session, 'rider')).rejects.not.toBeInstanceOf(PartnerRefusal);
    },
  );

  it('is safe to repeat, and sends nothing before a confirm', async () => {
    expect(
      await cancel(
        stubSession(
          CONFIRMED,
          createSellerError('50001'),
          createSellerError('50001'),
          charged('RIDE_CANCELLED'),
        ),
        'rider',
      ),
    ).toEqual({ fee: 30 });
    const unconfirmed = stubSession({});
    expect([await cancel(unconfirmed, 'rider'), unconfirmed.sent]).toEqual([{}, []]);
  });

  it('is refused while the ride goes on', async () => {
    const started = charged('RIDE_STARTED');
    for (const script of [
      [started, createSellerError('50001'), started],
      [started, started, started],
    ]) {
      await expect(cancel(stubSession(CONFIRMED, ...script), 'rider')).rejects.toBeInstanceOf(
        PartnerRefusal,
      );
    }
  });
});
