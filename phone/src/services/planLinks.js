import { encodePlanLink } from '@fueltoll/core';
import { setStringAsync } from 'expo-clipboard';
import { SERVER_URL } from '../constants/server';
import text from '../i18n';

export const linkTo = (plan) => `${SERVER_URL}/p/${encodePlanLink(plan)}`;

export async function copyText(copied) {
  if (!(await setStringAsync(copied))) throw new Error(text.plan.share.notCopied);
}
