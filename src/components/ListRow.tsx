import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import type { StatusTone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const MAX_LINE_COUNT = 3;

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Drawn after the title, such as a Badge. */
  titleAccessory?: ReactNode;
  subtitle?: string | null;
  /** Removes the line limit of `title` and `subtitle`, for text that no other screen shows. */
  hasFullText?: boolean;
  icon?: IconName;
  iconTone?: StatusTone;
  /** Replaces `icon`, such as an Avatar. */
  leading?: ReactNode;
  /** A right-aligned figure, with `valueCaption` under it. */
  value?: string;
  valueCaption?: string;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** Buttons, kept outside the row's own touch target. */
  actions?: ReactNode;
  /** Defaults to true for a row with `onPress` and nothing else at its end. */
  hasChevron?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** `children` are drawn under the subtitle. */
export function ListRow(props: PropsWithChildren<ListRowProps>) {
  const { title, subtitle, icon, value, valueCaption, trailing, actions, onPress } = props;
  const hasChevron = props.hasChevron ?? Boolean(onPress && !trailing && !actions && !value);
  const isStacked = useIsLargeText();
  const alignmentClassName = isStacked ? undefined : 'text-right';
  const lineLimit = props.hasFullText ? undefined : MAX_LINE_COUNT;
  const endContent = (
    <>
      {value ? (
        <View className={isStacked ? undefined : 'max-w-[45%] items-end'}>
          <Text variant="label" isTabular className={alignmentClassName}>
            {value}
          </Text>
          {valueCaption ? (
            <Text variant="caption" isTabular className={alignmentClassName}>
              {valueCaption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing}
    </>
  );
  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={onPress}
        aria-label={props.accessibilityLabel}
        className="flex-1"
        contentClassName="min-h-[58px] flex-row items-center gap-3 px-3.5 py-2.5"
      >
        {props.leading ?? (icon && <IconTile icon={icon} tone={props.iconTone} />)}
        <View className="flex-1 gap-px">
          <View className="flex-row items-center gap-2">
            <Text
              variant="label"
              color={props.titleColor}
              numberOfLines={lineLimit}
              className="shrink"
            >
              {title}
            </Text>
            {props.titleAccessory}
          </View>
          {subtitle ? (
            <Text variant="caption" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          ) : null}
          {props.children ? (
            <View className="mt-1 flex-row flex-wrap items-center gap-1">{props.children}</View>
          ) : null}
          {isStacked && <View className="items-start gap-1">{endContent}</View>}
        </View>
        {!isStacked && endContent}
        {hasChevron && <Icon name="chevron-forward" size={18} color="inputBorder" />}
      </Touchable>
      {actions ? <View className="flex-row items-center gap-2 pr-3">{actions}</View> : null}
    </View>
  );
}
