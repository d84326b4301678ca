import { defineScreen, type Feature } from '@/app/navigation/stack';
import { NewAlertScreen } from '@/app/screens/modals/NewAlertScreen';
import { PhotoScreen } from '@/app/screens/modals/PhotoScreen';
import { AlertPresetsScreen } from '@/app/screens/settings/AlertPresetsScreen';
import { CategoryEditorScreen } from '@/app/screens/settings/CategoryEditorScreen';
import { TemplateEditorScreen } from '@/app/screens/settings/TemplateEditorScreen';

export type ComposeParamList = {
  NewAlert: undefined;
  Photo: { url: string };
  AlertPresets: undefined;
  /** Without a parameter, each editor adds an item. */
  TemplateEditor: { templateId?: string };
  CategoryEditor: { name?: string };
};

export const composeFeature: Feature = {
  screens: [
    defineScreen('NewAlert', NewAlertScreen, { presentation: 'modal' }),
    defineScreen('Photo', PhotoScreen, { presentation: 'modal' }),
    defineScreen('AlertPresets', AlertPresetsScreen),
    defineScreen('TemplateEditor', TemplateEditorScreen, { presentation: 'modal' }),
    defineScreen('CategoryEditor', CategoryEditorScreen, { presentation: 'modal' }),
  ],
};
