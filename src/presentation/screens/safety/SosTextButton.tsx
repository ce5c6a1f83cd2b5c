import type { ReactElement } from 'react';
import type { Sos } from '../../../modules/safety';
import { Button } from '../../../shared/components/ui';

export const SosTextButton = ({ sos }: { sos: Sos }): ReactElement => {
  const hasContacts = sos.contacts.length > 0;
  return (
    <Button
      variant="outline"
      icon={hasContacts ? 'message' : 'share-nodes'}
      label={hasContacts ? 'Text my contacts' : 'Message someone'}
      onPress={sos.openText}
    />
  );
};
