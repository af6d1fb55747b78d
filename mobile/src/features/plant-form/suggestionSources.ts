import type { SuggestionSources } from '@sunsill/core';

import { i18n } from '../../i18n';
import { suggestIllustrationId } from '../../shared/art';

export const SUGGESTION_SOURCES: SuggestionSources = {
  suggestIllustrationId,
  getFallbackNickname: plantType => i18n.t(`plantForm:nickname.fallback.${plantType}`),
};
