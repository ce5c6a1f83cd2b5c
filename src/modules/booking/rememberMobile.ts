import { updateDoc } from 'firebase/firestore';
import { riderDocument } from '../auth';

/** A booking does not wait for this. If it fails, the next one asks for the number again. */
export const rememberMobile = (phone: string): void =>
  void updateDoc(riderDocument(), { phone }).catch(console.warn);
