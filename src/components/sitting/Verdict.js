import { useState } from 'react';
import { Text as Span, StyleSheet, View } from 'react-native';
import { markDifferences } from '../../domain/names/slips';
import { t } from '../../i18n';
import { fonts } from '../../styles/fonts';
import { colors, radius, row, space } from '../../styles/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { StoredPicture, Thumbnail } from '../Picture';
import { Text } from '../Text';
import { Comparison } from './Comparison';

const LONGEST_QUOTE = 40;
const RIGHT = { icon: 'checkmark-circle', ink: colors.green, ground: colors.greenTint };
const CLOSE = { icon: 'information-circle', ink: colors.orangeText, ground: colors.orangeTint };
const TONES = { almost: CLOSE, other: CLOSE, none: { ...CLOSE, icon: 'close-circle' } };

function shortened(typed) {
  const letters = [...typed];
  return letters.length > LONGEST_QUOTE ? `${letters.slice(0, LONGEST_QUOTE).join('')}…` : typed;
}

export const verdictText = ({ kind }, typed) => t(`review.match.${kind}`, { typed: shortened(typed) });

const marked = (runs) =>
  runs.map(({ text, isMarked }, index) =>
    isMarked ? (
      <Span key={index} testID="differs" style={styles.differs}>
        {text}
      </Span>
    ) : (
      text
    ),
  );

function Slip({ typed, name }) {
  const runs = markDifferences(typed, name);
  const [before, ...after] = t('review.match.almost', { typed }).split(typed);
  return (
    <>
      {before}
      {marked(runs.typed)}
      {`${after.join(typed)}:\n`}
      {marked(runs.name)}
    </>
  );
}

function CompareButton({ plants }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="bare"
        label={t('review.compare')}
        onPress={() => setOpen(true)}
        style={styles.compare}
      />
      {isOpen && <Comparison plants={plants} onClose={() => setOpen(false)} />}
    </>
  );
}

/** What the name `typed` for `plant` turned out to be. */
export function Verdict({ verdict, typed, plant }) {
  const { kind, name, otherPlant } = verdict;
  const { icon, ink, ground } = TONES[kind] ?? RIGHT;
  return (
    <View style={[styles.verdict, { backgroundColor: ground }]}>
      {otherPlant ? (
        <Thumbnail size={48}>
          <StoredPicture imageUri={otherPlant.imageUri} />
        </Thumbnail>
      ) : (
        <Icon name={icon} color={ink} />
      )}
      <Text color={ink} style={styles.words}>
        {kind === 'almost' ? <Slip typed={typed} name={name} /> : verdictText(verdict, typed)}
      </Text>
      {otherPlant && <CompareButton plants={[plant, otherPlant]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { ...row, flexWrap: 'wrap', columnGap: space.s, padding: space.s, borderRadius: radius.control },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, minWidth: 0, fontSize: 15 },
  differs: {
    fontFamily: fonts.bold,
    color: colors.ink,
    backgroundColor: colors.orangeMark,
    textDecorationLine: 'underline',
  },
  compare: { marginLeft: 'auto' },
});
