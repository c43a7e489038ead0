import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, size, space } from '../lib/theme';
import { Tag, type State } from './Tag';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  note?: string | null;
  onPress?(): void;
}

function Cell({ label, value, note, onPress, lead }: Figure & { lead?: boolean }): ReactElement {
  // The spaces keep the words apart for voice control, which reads the texts as one.
  const content = (
    <View style={styles.cell}>
      <Text variant="detail" color={colors.onCobaltSoft}>
        {`${label} `}
      </Text>
      <Text variant={lead ? 'figure' : 'name'} color={lead ? colors.yellow : colors.white}>
        {`${value} `}
      </Text>
      {note ? (
        <Text variant="detail" color={colors.onCobaltSoft}>
          {note}
        </Text>
      ) : null}
    </View>
  );
  const spoken = [label, value, note].filter(Boolean).join(', ');
  return onPress ? (
    <TouchableRipple
      role="button"
      aria-label={spoken}
      onPress={() => onPress()}
      style={styles.grows}
    >
      {content}
    </TouchableRipple>
  ) : (
    <View accessible role="group" aria-label={spoken} style={styles.grows}>
      {content}
    </View>
  );
}

/** The cobalt plate under a header, with a screen's figures. They wrap rather than get cut. */
export function Board({
  lead,
  figures = [],
  states,
}: {
  lead?: Figure;
  figures?: Figure[];
  states?: (State | undefined)[];
}): ReactElement {
  return (
    <View style={styles.board}>
      {lead && <Cell {...lead} lead />}
      {figures.length > 0 && (
        <View style={styles.strip}>
          {figures.map(figure => (
            <Cell key={figure.label} {...figure} />
          ))}
        </View>
      )}
      {states && (
        <View style={styles.states}>
          {states.map(state => state && <Tag key={state} state={state} />)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { backgroundColor: colors.cobalt, paddingHorizontal: space.s, paddingBottom: space.xs },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderColor: colors.cobaltRule,
  },
  states: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, padding: space.s, paddingTop: 0 },
  grows: { flexGrow: 1, maxWidth: '100%' },
  cell: { minHeight: size.target, paddingHorizontal: space.s, paddingVertical: 6 },
});
