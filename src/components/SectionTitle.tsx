import type { ReactElement } from 'react';

import { AppText } from './AppText';

interface SectionTitleProps {
  title: string;
}

export const SectionTitle = ({ title }: SectionTitleProps): ReactElement => (
  <AppText
    variant="overline"
    color="secondary"
    role="heading"
    className="px-1 pb-2 pt-5"
  >
    {title}
  </AppText>
);
