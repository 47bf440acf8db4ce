import * as v from 'valibot';
import { preferencesSchema } from '../schemas/records';

export function updatePreferences(appData, { defaultSizeFilter }) {
  const preferences = v.parse(preferencesSchema, {
    ...appData.preferences,
    defaultSizeFilter,
  });
  return { ...appData, preferences };
}
