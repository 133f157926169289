import type { ReactElement } from 'react';

import { Card } from '../../components/card';
import { CardHeading, type CardHeadingProps } from '../../components/card-heading';
import { Icon } from '../../components/icon';
import { Touchable } from '../../components/touchable';

interface LinkCardProps extends Omit<CardHeadingProps, 'trailing'> {
  onPress: () => void;
}

/** A card that opens another screen or a sheet. */
export function LinkCard({ onPress, ...headingProps }: LinkCardProps): ReactElement {
  return (
    <Touchable
      aria-label={headingProps.title}
      accessibilityHint={headingProps.description}
      onPress={onPress}
    >
      <Card className="p-3.5">
        <CardHeading
          {...headingProps}
          trailing={<Icon name="chevron-right" color="detailText" />}
        />
      </Card>
    </Touchable>
  );
}
