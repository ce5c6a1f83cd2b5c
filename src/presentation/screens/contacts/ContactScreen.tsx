import { useState, type ReactElement } from 'react';
import { createDeleteContactWrite, useContactForm } from '../../../modules/safety';
import { PersonForm } from '../../../shared/components/account/PersonForm';
import { DeleteButton } from '../../../shared/components/writes/DeleteButton';
import type { RootScreenProps } from '../../../shared/navigation/params';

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
        contact && (
          <DeleteButton
            itemName="contact"
            title={`Delete ${contact.name}?`}
            message="Your SOS and trip texts will no longer be addressed to them."
            write={createDeleteContactWrite(contact)}
            onDeleted={() => setIsDeleted(true)}
          />
        )
      }
    />
  );
};
