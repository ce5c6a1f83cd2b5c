import type { Partner, PartnerLink } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { usePartners } from '../../../modules/catalog';
import { unlinkPartner, usePartnerLinks } from '../../../modules/partners';
import { Button, Halo, ListRow, Text } from '../../../shared/components/ui';
import { RemovalPopup } from '../../../shared/components/account/RemovalPopup';
import type { RootNavigation } from '../../../shared/navigation/params';
import { OpenRideButton } from './OpenRideButton';

const LOOKS = {
  linked: { words: 'Linked', icon: 'link', accent: 'primary' },
  expired: { words: 'Link expired', icon: 'link-slash', accent: 'warning' },
  revoked: { words: 'Not linked', icon: 'link-slash', accent: undefined },
} as const;

const LinkRow = ({ link, partner }: { link: PartnerLink; partner?: Partner }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const { partnerId } = link;
  const partnerName = partner?.name ?? 'Ride partner';
  const { words, ...halo } = LOOKS[link.status];
  const close = (): void => setAsking(false);
  const relink = (): void => navigation.navigate('LinkPartner', { partnerId, partnerName });

  const action =
    link.status === 'linked' ? (
      <Button
        compact
        variant="dangerGhost"
        label="Unlink"
        aria-label={`Unlink ${partnerName}`}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
    ) : (
      partner?.active && (
        <Button
          compact
          variant="ghost"
          label="Relink"
          aria-label={`Relink ${partnerName}`}
          disabled={!online}
          onPress={relink}
        />
      )
    );
  return (
    <>
      <ListRow
        leading={<Halo {...halo} />}
        title={partnerName}
        subtitle={words}
        trailing={action}
      />
      {asking && (
        <RemovalPopup
          icon="link-slash"
          title={`Unlink ${partnerName}?`}
          message="Kitna gives up its access to your account with them. To book their rides you will need to link it again."
          removeLabel="Unlink"
          keepLabel="Stay linked"
          remove={() => unlinkPartner(partnerId)}
          waysOut={{ ride_unfinished: <OpenRideButton partnerId={partnerId} onLeave={close} /> }}
          onClose={close}
        />
      )}
    </>
  );
};

const LinkRows = ({ links }: { links: PartnerLink[] }): ReactElement[] => {
  const partners = usePartners();
  return links.map(link => (
    <LinkRow
      key={link.partnerId}
      link={link}
      partner={partners.find(({ id }) => id === link.partnerId)}
    />
  ));
};

export const LinkedPartners = (): ReactElement => {
  const links = usePartnerLinks();
  return links.length > 0 ? (
    <LinkRows links={links} />
  ) : (
    <Text color="secondary">
      None yet. If a partner needs your own account, we ask when you pick its fare.
    </Text>
  );
};
