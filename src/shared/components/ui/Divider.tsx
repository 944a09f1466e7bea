import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, SPACING} from '../../../theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** Stacks its children with a divider between each pair. */
export function DividedList({children}: {children: ReactNode}) {
  const styles = useStyles();
  const elements = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.list}>
      {elements.map((element, index) => (
        <Fragment key={element.key}>
          {index > 0 && <Divider />}
          {element}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    divider: {height: 1, backgroundColor: colors.border},
    list: {gap: SPACING.sm},
  }),
);
