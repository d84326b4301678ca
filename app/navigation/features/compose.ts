import { defineScreen, type Feature } from '@/app/navigation/stack';
import { PhotoScreen } from '@/app/screens/modals/PhotoScreen';

export type ComposeParamList = {
  NewAlert: undefined;
  Photo: { url: string };
  AlertPresets: undefined;
  /** Without a parameter, each editor adds an item. */
  TemplateEditor: { templateId?: string };
  CategoryEditor: { name?: string };
};

export const composeFeature: Feature = {
  screens: [defineScreen('Photo', PhotoScreen, { presentation: 'modal' })],
};
