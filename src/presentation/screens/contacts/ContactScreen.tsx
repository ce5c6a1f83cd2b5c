import { useState, type ReactElement } from 'react';
import { useContactForm } from '../../../modules/safety';
import { PersonForm } from '../../../shared/components/account/PersonForm';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { DeleteContactButton } from './DeleteContactButton';

export const ContactScreen = ({ route }: RootScreenProps<'Contact'>): ReactElement => {
  const { contact } = route.params;
  const editing = useContactForm(contact);
  const [deleted, setDeleted] = useState(false);
  return (
    <PersonForm
      {...editing}
      title={contact ? 'Edit contact' : 'Add a contact'}
      saveLabel="Save contact"
      phoneHint="Kitna never messages them. Texts go from your phone, when you send them."
      deleted={deleted}
      trailing={
        contact && <DeleteContactButton contact={contact} onDeleted={() => setDeleted(true)} />
      }
    />
  );
};
