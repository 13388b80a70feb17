import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type CardProps = { title?: string; footer?: string; children: ReactNode };

/** A white group, with a hairline between its children. */
export function Card({ title, footer, children }: CardProps) {
  return (
    <View className="gap-1.5">
      {title ? (
        <Text className="px-4" role="heading" strong tone="muted" variant="footnote">
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-xl bg-white">
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, at) => (
            <Fragment key={child.key}>
              {at > 0 && <View className="ml-4 h-px bg-hairline" />}
              {child}
            </Fragment>
          ))}
      </View>
      {footer ? (
        <Text className="px-4" tone="muted" variant="footnote">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
