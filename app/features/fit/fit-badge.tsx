import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../platform/navigation';
import { createStyles, Icon, RADIUS, Touchable } from '../../ui';
import { FitRing } from './fit-ring';
import { FitScoresContext } from './fit-scores-provider';

/** A tender's score from the enclosing `FitScoresProvider`, or a lock. */
export function FitBadge({
  controlNumber,
  size = 42,
}: {
  controlNumber: string;
  size?: number;
}): ReactElement {
  const styles = useStyles();
  const { isLocked, scoresByNumber } = use(FitScoresContext);
  const fitScore = scoresByNumber[controlNumber];
  if (fitScore) return <FitRing score={fitScore.score} size={size} />;
  return (
    <View
      style={[
        styles.emptyRing,
        { width: size, height: size, borderRadius: size / 2 },
      ]}
    >
      {isLocked && <Icon source={Lock} size={size * 0.4} />}
    </View>
  );
}

/**
 * Makes the locked badge at the top right of `children` open the paywall. The
 * button is a sibling, because screen readers cannot reach one inside another.
 */
export function FitPaywallOverlay({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isLocked } = use(FitScoresContext);
  return (
    <View>
      {children}
      {isLocked && (
        <Touchable
          aria-label="Assinar para ver a nota de aderência"
          onPress={() => navigation.navigate('Paywall', { reason: 'fit' })}
          style={styles.paywallButton}
        >
          {null}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  emptyRing: {
    borderWidth: 3,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  paywallButton: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 52,
    height: 52,
    borderRadius: RADIUS.card,
  },
}));
