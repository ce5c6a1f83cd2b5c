import { CONTACT_IDS, formatMobile, type TrustedContact } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  canAddContact,
  CONTACT_LIMIT_MESSAGE,
  useContacts,
  useContactsStatus,
} from '../../../modules/safety';
import { NotLoaded } from '../../../shared/components/connection/NotLoaded';
import { OfflineBanner } from '../../../shared/components/connection/OfflineBanner';
import { InlineEmptyState, Halo, Icon, ListRow, Screen, Text } from '../../../shared/components/ui';
import { AddButton } from '../../../shared/components/writes/AddButton';
import { MenuButton } from '../../../shared/navigation/HeaderButtons';
import type { RootNavigation } from '../../../shared/navigation/params';

const PURPOSE = `SOS and Share trip open a text to up to ${CONTACT_IDS.length} people you trust, with your ride’s live link and number plate.`;

interface ContactListProps {
  contacts: TrustedContact[];
  onEdit: (contact: TrustedContact) => void;
}

const ContactList = ({ contacts, onEdit }: ContactListProps): ReactElement =>
  contacts.length === 0 ? (
    <InlineEmptyState icon="user-shield" title="No trusted contacts yet" message={PURPOSE} />
  ) : (
    <>
      <Text color="secondary">{PURPOSE}</Text>
      <View>
        {contacts.map(contact => (
          <ListRow
            key={contact.id}
            divided
            leading={<Halo icon="user" accent="primary" />}
            title={contact.name}
            subtitle={formatMobile(contact.phone)}
            aria-label={`Edit ${contact.name}, ${formatMobile(contact.phone)}`}
            trailing={<Icon name="pen" size={13} color="secondary" />}
            onPress={() => onEdit(contact)}
          />
        ))}
      </View>
    </>
  );

export const ContactsScreen = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const contacts = useContacts();
  const status = useContactsStatus();
  const open = (contact?: TrustedContact): void => navigation.navigate('Contact', { contact });
  const footer = (
    <AddButton
      icon="plus"
      label="Add a contact"
      canAdd={canAddContact(contacts ?? [])}
      limitMessage={CONTACT_LIMIT_MESSAGE}
      onPress={open}
    />
  );
  return (
    <Screen scrolls title="Trusted contacts" leading={<MenuButton />} footer={footer}>
      <OfflineBanner
        status={status}
        consequence="SOS still works, but contacts can’t be changed."
      />
      {contacts ? (
        <ContactList contacts={contacts} onEdit={open} />
      ) : (
        <NotLoaded what="your contacts" status={status} />
      )}
    </Screen>
  );
};
