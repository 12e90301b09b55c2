import type { MessageKey } from '@coached/domain/strings/message';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../ui/screen.tsx';
import { Segmented } from '../ui/segmented.tsx';
import { useIsWide } from '../ui/theme.ts';

interface SectionDefinition {
  /** The screen's `section` parameter. */
  name: string;
  title: MessageKey;
  /** Shown on a phone, where the title would not fit. */
  short?: MessageKey;
  component: (props: object) => ReactNode;
  badge?: () => ReactNode;
}

export type Sections = readonly [SectionDefinition, ...SectionDefinition[]];

/** The switch between a screen's sections, and the content of the one that its URL names. */
export function useSections(
  sections: Sections,
  named: string | undefined,
): Pick<ScreenProps, 'toolbar' | 'children' | 'fill'> {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const isWide = useIsWide();
  const { name: value, component: Content } =
    sections.find(({ name }) => name === named) ?? sections[0];
  const options = sections.map(({ name, title, short, badge: Badge }) => ({
    value: name,
    label: t(short && !isWide ? short : title),
    name: short && t(title),
    badge: Badge && <Badge />,
  }));
  const show = (section: string): void => dispatch(CommonActions.setParams({ section }));
  return {
    toolbar: (
      <Segmented label={t('app.sections')} options={options} value={value} onChange={show} />
    ),
    children: <Content />,
    fill: true,
  };
}
