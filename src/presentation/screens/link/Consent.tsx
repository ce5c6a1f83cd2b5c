import { Layout } from '@ui-kitten/components';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFailureMessage } from '../../../infrastructure/failures';
import { getServices } from '../../../infrastructure/services';
import { useConsentUrl } from '../../../modules/partners';
import { Button, EmptyState, SkeletonRows } from '../../../shared/components/ui';
import { space } from '../../../shared/theme';

interface ConsentProps {
  partnerId: string;
  partnerName: string;
  onRetry: () => void;
}

/** One visit to the partner's consent page. */
export const Consent = ({ partnerId, partnerName, onRetry }: ConsentProps): ReactElement => {
  const { url, failure } = useConsentUrl(partnerId);
  const [page, setPage] = useState<'loading' | 'shown' | 'broken'>('loading');
  const { ConsentPage } = getServices();

  if (failure || page === 'broken') {
    return (
      <EmptyState
        icon="link-slash"
        accent="warning"
        title={`We couldn’t open ${partnerName}`}
        message={
          failure ? getFailureMessage(failure) : 'Their page did not load. Nothing was linked.'
        }
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.page}>
      {url ? (
        <ConsentPage url={url} onLoad={() => setPage('shown')} onError={() => setPage('broken')} />
      ) : null}
      {page === 'loading' && (
        <Layout style={[StyleSheet.absoluteFill, styles.cover]}>
          <SkeletonRows label={`Opening ${partnerName}`} />
        </Layout>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 }, cover: { paddingHorizontal: space.edge } });
