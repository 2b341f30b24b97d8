import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { statusColors } from '@/theme/colors';
import { radii } from '@/theme/layout';
import { useTheme } from '@/theme/useTheme';

import { Icon, type IconName } from './Icon';

const EMBLEM_ICONS = {
  inbox: 'file-tray',
  search: 'search',
  people: 'people',
  trash: 'trash',
  done: 'checkmark',
  error: 'alert',
} as const satisfies Record<string, IconName>;

export type IllustrationName = 'ideas' | 'board' | keyof typeof EMBLEM_ICONS;

/** An 80 by 62 note card, placed by `transform`. */
function NoteCard({ transform, dotColor }: { transform: string; dotColor: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect width={80} height={62} rx={9} fill={colors.surface} stroke={colors.border} />
      <Circle cx={17} cy={19} r={8} fill={dotColor} />
      <Rect x={11} y={35} width={56} height={5} rx={2.5} fill={colors.border} />
      <Rect x={11} y={45} width={38} height={5} rx={2.5} fill={colors.border} />
    </G>
  );
}

function IdeaCards(): ReactElement {
  return (
    <>
      <NoteCard transform="translate(12 42) rotate(-9)" dotColor="#DC2626" />
      <NoteCard transform="translate(106 32) rotate(8)" dotColor="#F59E0B" />
      <NoteCard transform="translate(57 74) rotate(-2)" dotColor="#2563EB" />
    </>
  );
}

function BoardColumns(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {[14, 70, 126].map((x) => (
        <Rect
          key={x}
          x={x}
          y={30}
          width={52}
          height={96}
          rx={8}
          fill={colors.muted}
          stroke={colors.border}
        />
      ))}
      <NoteCard transform="translate(18 36) scale(0.55)" dotColor={statusColors.todo} />
      <NoteCard transform="translate(18 74) scale(0.55)" dotColor={statusColors.todo} />
      <NoteCard transform="translate(74 36) scale(0.55)" dotColor={statusColors.in_progress} />
      <NoteCard transform="translate(110 68) rotate(8) scale(0.7)" dotColor={statusColors.done} />
    </>
  );
}

function StackedCards(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <NoteCard transform="translate(30 42) rotate(-9) scale(1.1)" dotColor={colors.border} />
      <NoteCard transform="translate(54 44) rotate(3) scale(1.15)" dotColor={colors.primary} />
    </>
  );
}

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const hasEmblem = name !== 'ideas' && name !== 'board';
  return (
    <View aria-hidden>
      <Svg width={192} height={152} viewBox="0 0 192 152">
        <Circle cx={96} cy={76} r={76} fill={colors.primaryTint} />
        {name === 'ideas' && <IdeaCards />}
        {name === 'board' && <BoardColumns />}
        {hasEmblem && <StackedCards />}
      </Svg>
      {hasEmblem && (
        <View style={[styles.emblem, { backgroundColor: colors.primary }]}>
          <Icon name={EMBLEM_ICONS[name]} size={24} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    position: 'absolute',
    right: 26,
    bottom: 16,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
