import type { PartnerLink } from '@kitna/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOnline } from '../../../infrastructure/connectivity';
import { usePartner } from '../../../modules/catalog';
import {
  createUnlinkWrite,
  usePartnerLinks,
  usePartnerLinksStatus,
} from '../../../modules/partners';
import { SectionNotLoaded } from '../../../shared/components/connection/NotLoaded';
import { Button, Halo, ListRow, Text } from '../../../shared/components/ui';
import { useConfirmDialog } from '../../../shared/hooks/useConfirmDialog';
import type { RootNavigation } from '../../../shared/navigation/params';
import { useUnfinishedRideActions } from './useUnfinishedRideActions';

const CONTENT_BY_STATUS = {
  linked: { subtitle: 'Linked', icon: 'link', accent: 'primary' },
  expired: { subtitle: 'Link expired', icon: 'link-slash', accent: 'warning' },
  revoked: { subtitle: 'Not linked', icon: 'link-slash', accent: undefined },
} as const;

const LinkRow = ({ link }: { link: PartnerLink }): ReactElement => {
  const navigation = useNavigation<RootNavigation>();
  const online = useOnline();
  const { partnerId } = link;
  const partner = usePartner(partnerId);
  const partnerName = partner?.name ?? 'Ride partner';
  const { subtitle, ...halo } = CONTENT_BY_STATUS[link.status];
  const { openDialog, dialog } = useConfirmDialog({
    icon: 'link-slash',
    title: `Unlink ${partnerName}?`,
    message:
      'Kitna gives up its access to your account with them. To book their rides you will need to link it again.',
    confirmLabel: 'Unlink',
    cancelLabel: 'Stay linked',
    write: createUnlinkWrite(partnerId, partnerName),
    refusalActions: useUnfinishedRideActions(partnerId),
  });
  const relink = (): void => navigation.navigate('LinkPartner', { partnerId, partnerName });

  const action =
    link.status === 'linked' ? (
      <Button
        compact
        variant="dangerGhost"
        label="Unlink"
        aria-label={`Unlink ${partnerName}`}
        disabled={!online}
        onPress={openDialog}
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
        subtitle={subtitle}
        trailing={action}
      />
      {dialog}
    </>
  );
};

export const LinkedPartners = (): ReactElement => {
  const links = usePartnerLinks();
  const status = usePartnerLinksStatus();
  if (!links) return <SectionNotLoaded what="your linked partners" status={status} />;
  return links.length > 0 ? (
    <>
      {links.map(link => (
        <LinkRow key={link.partnerId} link={link} />
      ))}
    </>
  ) : (
    <Text color="secondary">
      None yet. If a partner needs your own account, we ask when you pick its fare.
    </Text>
  );
};
