import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Panel} from '../../../components/Panel';
import {StarCount} from '../../../components/StarCount';
import {SPACING, TONES} from '../../../config/theme';

interface ChildDataPanelProps {
  starCount: number;
  onResetStars: () => void;
  onDelete: () => void;
}

export function ChildDataPanel({
  starCount,
  onResetStars,
  onDelete,
}: ChildDataPanelProps): ReactElement {
  return (
    <Panel title="Stars and data" style={styles.panel}>
      <StarCount count={starCount} size={22} />
      <View style={styles.buttons}>
        <Button
          label="Reset stars"
          icon="star-off"
          tone={TONES.white}
          onPress={onResetStars}
          style={styles.button}
        />
        <Button
          label="Delete child"
          icon="trash-can"
          tone={TONES.coral}
          onPress={onDelete}
          style={styles.button}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 1, justifyContent: 'space-between'},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  button: {flexGrow: 1, width: 190},
});
