import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { i18n } from '@/lib/i18n/i18n';
import { SPACING } from '@/lib/theme/tokens';
import { Button } from './Button';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { ListItem } from './ListItem';
import { ThemedText } from './ThemedText';

interface SheetHeaderProps {
  title: string;
  message?: string;
}

interface ConfirmationOptions extends SheetHeaderProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
}

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export function SheetHeader({ title, message }: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      {message !== undefined && <ThemedText color="textSecondary">{message}</ThemedText>}
    </View>
  );
}

export async function requestConfirmation({
  confirmLabel,
  cancelLabel,
  isDestructive,
  details,
  ...headerProps
}: ConfirmationOptions): Promise<boolean> {
  const isConfirmed = await showSheet<boolean>((close) => (
    <>
      <SheetHeader {...headerProps} />
      {details !== undefined && <View style={styles.details}>{details}</View>}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => close(true)}
      />
      <Button label={cancelLabel ?? i18n.t('common.cancel')} variant="tonal" onPress={() => close(false)} />
    </>
  ));
  return isConfirmed ?? false;
}

/** For a press handler that has nothing to await. */
export function confirmAction({
  onConfirm,
  ...options
}: ConfirmationOptions & { onConfirm: () => void }): void {
  void requestConfirmation(options).then((isConfirmed) => {
    if (isConfirmed) onConfirm();
  });
}

function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  return isSelected ? (
    <Icon name="checkmark-circle" size={26} />
  ) : (
    <Icon name="ellipse-outline" color="outline" size={26} />
  );
}

export function requestChoice<Value extends string | number>(
  header: SheetHeaderProps,
  options: SheetOption<Value>[],
): Promise<Value | undefined> {
  return showSheet<Value>((close) => (
    <>
      <SheetHeader {...header} />
      <View>
        {options.map(({ value, label, description, icon, leading, isSelected, isDestructive }, index) => (
          <Fragment key={value}>
            {index > 0 && <Divider />}
            <ListItem
              role={isSelected === undefined ? 'button' : 'radio'}
              aria-checked={isSelected}
              title={label}
              subtitle={description}
              icon={icon}
              leading={leading}
              {...(isDestructive && { color: 'lowText', titleColor: 'lowText' })}
              trailing={isSelected === undefined ? undefined : <RadioIndicator isSelected={isSelected} />}
              onPress={() => close(value)}
            />
          </Fragment>
        ))}
      </View>
    </>
  ));
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: SPACING.sm },
  details: { gap: SPACING.gap, marginBottom: SPACING.sm },
});
