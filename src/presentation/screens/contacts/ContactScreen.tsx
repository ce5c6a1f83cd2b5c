import { useState, type ReactElement } from 'react';
import { deleteContact, useContactForm } from '../../../modules/safety';
import { IconButton } from '../../../shared/components/ui';
import { PersonForm } from '../../../shared/components/account/PersonForm';
import { RemovalPopup } from '../../../shared/components/account/RemovalPopup';
import type { RootScreenProps } from '../../../shared/navigation/params';

export const ContactScreen = ({ route }: RootScreenProps<'Contact'>): ReactElement => {
  const { contact } = route.params;
  const editing = useContactForm(contact);
  const [asking, setAsking] = useState(false);
  const [deleted, setDeleted] = useState(false);
  return (
    <PersonForm
      {...editing}
      title={contact ? 'Edit contact' : 'Add a contact'}
      saveLabel="Save contact"
      phoneHint="Kitna never messages them. Texts go from your phone, when you send them."
      deleted={deleted}
      trailing={
        contact && (
          <IconButton
            icon="trash-can"
            color="danger"
            label="Delete contact"
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {contact && asking && (
        <RemovalPopup
          title={`Delete ${contact.name}?`}
          message="Your SOS and trip texts will no longer be addressed to them."
          removeLabel="Delete"
          keepLabel="Keep contact"
          remove={() => deleteContact(contact).then(() => setDeleted(true))}
          onClose={() => setAsking(false)}
        />
      )}
    </PersonForm>
  );
};
