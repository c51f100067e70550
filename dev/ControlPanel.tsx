import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../src/components/Button';
import { ChoiceField } from '../src/components/ChoiceField';
import { FieldLabel } from '../src/components/FieldLabel';
import { RowGroup } from '../src/components/RowGroup';
import { Sheet } from '../src/components/Sheet';
import { SwitchRow } from '../src/components/SwitchRow';
import { Touchable } from '../src/components/Touchable';
import { useEntitlement } from '../src/context/storeHooks';
import { createThemedStyles } from '../src/context/theme/theme';
import { RADII, SIZES, SPACING } from '../src/context/theme/tokens';
import { TRIAL_DAY_COUNT } from '../src/utils/billing/entitlement';
import { FAKE_BEHAVIORS, type FakeBehavior } from './billing.fake';
import type { FakeConnectivity } from './connectivity.fake';
import type { DevServices, LaunchOptions } from './devServices';

const TITLE = 'Developer panel';
const CLOCK_STEP_DAYS = TRIAL_DAY_COUNT + 1;
const BEHAVIOR_OPTIONS = FAKE_BEHAVIORS.map(value => ({ value, label: value }));

type Props = {
  services: DevServices;
  storeConnectivity: FakeConnectivity;
  isInitiallyOffline: boolean;
  onRelaunch: (options: LaunchOptions) => void;
};

/** A handle in the left screen margin, where it covers no control, and the sheet that it opens. */
export function ControlPanel({
  services: { billing, clock },
  storeConnectivity,
  isInitiallyOffline,
  onRelaunch,
}: Props): ReactElement {
  const styles = useStyles();
  const { status, isPurchasePending } = useEntitlement(state => state);
  const [isOpen, setIsOpen] = useState(false);
  const [behavior, setBehavior] = useState(billing.getBehavior);
  const [isOffline, setIsOffline] = useState(isInitiallyOffline);

  function changeBehavior(nextBehavior: FakeBehavior): void {
    setBehavior(nextBehavior);
    billing.setBehavior(nextBehavior);
  }

  function changeIsOffline(isNowOffline: boolean): void {
    setIsOffline(isNowOffline);
    storeConnectivity.setIsConnected(!isNowOffline);
    billing.emitChange();
  }

  function advanceClock(dayCount: number): void {
    clock.advanceDays(dayCount);
    billing.emitChange();
  }

  function renderAction(label: string, runAction: () => void, isDisabled = false): ReactElement {
    return (
      <View style={styles.action}>
        <Button
          variant="outlined"
          label={label}
          isDisabled={isDisabled}
          onPress={() => {
            setIsOpen(false);
            runAction();
          }}
        />
      </View>
    );
  }

  return (
    <>
      <Touchable aria-label={TITLE} onPress={() => setIsOpen(true)} style={styles.handle}>
        <View style={styles.grip} />
      </Touchable>
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <ChoiceField
              label="Store behavior"
              columnCount={3}
              options={BEHAVIOR_OPTIONS}
              selectedValue={behavior}
              onSelect={changeBehavior}
            />
            <SwitchRow label="Offline" isOn={isOffline} onChange={changeIsOffline} />
            <View>
              <FieldLabel label={`Status: ${status} · Clock: ${clock.getNow().toDateString()}`} />
              <View style={styles.actions}>
                {renderAction(
                  'Approve pending',
                  billing.approvePendingPurchase,
                  !isPurchasePending,
                )}
                {renderAction('Refund', billing.refundPurchase, status !== 'pro')}
                {renderAction(`Clock +${CLOCK_STEP_DAYS} days`, () =>
                  advanceClock(CLOCK_STEP_DAYS),
                )}
                {renderAction(`Clock −${CLOCK_STEP_DAYS} days`, () =>
                  advanceClock(-CLOCK_STEP_DAYS),
                )}
                {renderAction('Reset account', () => onRelaunch({ account: 'free' }))}
                {renderAction('Load samples', () =>
                  onRelaunch({ behavior, isOffline, samples: 'default' }),
                )}
              </View>
            </View>
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  handle: {
    position: 'absolute',
    top: '50%',
    left: 0,
    width: SPACING.large,
    height: SIZES.row,
    padding: SPACING.tiny,
  },
  grip: {
    flex: 1,
    width: SPACING.tiny,
    borderRadius: RADII.round,
    backgroundColor: colors.fieldOutline,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1, flexBasis: '45%' },
}));
