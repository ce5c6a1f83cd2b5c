import { useState, type ReactElement } from 'react';
import { useContactForm } from '../../../modules/safety';
import { PersonForm } from '../../../shared/components/account/PersonForm';
import type { RootScreenProps } from '../../../shared/navigation/params';
import { DeleteContactButton } from './DeleteContactButton';

export const ContactScreen = ({ route }: RootScreenProps<'Contact'>): ReactElement => {
  const { contact } = route.params;
  const contactForm = useContactForm(contact);
  const [isDeleted, setIsDeleted] = useState(false);
  return (
    <PersonForm
      {...contactForm}
      title={contact ? 'Edit contact' : 'Add a contact'}
      saveLabel="Save contact"
      phoneHint="Kitna never messages them. Texts go from your phone, when you send them."
      isDeleted={isDeleted}
      trailing={
        contact && <DeleteContactButton contact={contact} onDeleted={() => setIsDeleted(true)} />
      }
    />
  );
};
