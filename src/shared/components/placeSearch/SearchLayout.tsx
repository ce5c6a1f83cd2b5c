import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../ui';
import { space } from '../../theme';

interface SearchLayoutProps {
  /** Stays in view. */
  fields: ReactNode;
  onPin: () => void;
  /** Shortcuts after "Pin on map". */
  chips?: ReactNode;
  children: ReactNode;
}

/** The chips scroll with the results, since a keyboard leaves a small phone little room. */
export const SearchLayout = ({
  fields,
  onPin,
  chips,
  children,
}: SearchLayoutProps): ReactElement => (
  <>
    <View style={styles.fields}>{fields}</View>
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={styles.list}
    >
      <ChipRow>
        <Chip icon="map-pin" label="Pin on map" onPress={onPin} />
        {chips}
      </ChipRow>
      {children}
    </ScrollView>
  </>
);

const styles = StyleSheet.create({
  fields: { paddingHorizontal: space.edge, paddingBottom: space.sm },
  list: { gap: space.xs, paddingHorizontal: space.edge, paddingBottom: space.edge },
});
