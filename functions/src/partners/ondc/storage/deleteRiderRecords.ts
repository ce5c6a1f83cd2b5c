import { deleteOwnedIn } from '../../../platform/deleteOwnedIn';
import { db } from '../../../platform/firestore';
import { CLAIMS } from './claims';
import { ISSUE_CLAIMS } from './issueClaims';
import { REQUESTS } from './requests';
import { SEARCH_ANSWERS } from './searches';

export const deleteRiderRecords = async (riderId: string): Promise<void> => {
  await Promise.all(
    [REQUESTS, CLAIMS, ISSUE_CLAIMS].map(collection =>
      deleteOwnedIn(db().collection(collection), riderId),
    ),
  );
  // Last, because an answer can be written for as long as its search's request exists.
  await deleteOwnedIn(db().collectionGroup(SEARCH_ANSWERS), riderId);
};
