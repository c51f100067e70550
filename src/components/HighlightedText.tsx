import type { ComponentProps, ReactElement } from 'react';
import { Text } from './Text';
import { createThemedStyles } from '../context/theme/theme';
import { splitAtMatches } from '../utils/search/highlight';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { text: string; query: string };

/** A text in which the matches of a search query are marked. */
export function HighlightedText({ text, query, ...textProps }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitAtMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant={textProps.variant} color="pro" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { backgroundColor: colors.proContainer },
}));
