import { getFirestore } from 'firebase-admin/firestore';

export const readToken = async (riderId: string, partnerId: string): Promise<string | undefined> =>
  (await getFirestore().doc(`users/${riderId}/partnerTokens/${partnerId}`).get()).get('token');
