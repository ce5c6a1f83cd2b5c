import { deleteOwnedIn } from '../../../platform/deleteOwnedIn';
import { db } from '../../../platform/firestore';
import { CLAIMS } from './claims';
import { ISSUE_CLAIMS } from './issueClaims';
import { REQUESTS } from './requests';
import { SEARCH_ANSWERS } from './searches';

export const deleteRiderRecords = async (riderId: string): Promise<void> => {
  const queries = [
    db().collection(REQUESTS),
    db().collection(CLAIMS),
    db().collection(ISSUE_CLAIMS),
    db().collectionGroup(SEARCH_ANSWERS),
  ];
  await Promise.all(queries.map(query => deleteOwnedIn(query, riderId)));
};
