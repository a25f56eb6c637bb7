import { modules, type Permissions } from '@timesheet/domain/access/permissions';
import { presets, type Preset } from '@timesheet/domain/access/presets';
import type { Member } from '@timesheet/domain/members/contract';
import { joinFacts } from '@/utils/join-facts';
import type { Locale } from '@/utils/locale';

/** `invite_code` is there only in the answer that made it, and is `null` when that answer is repeated. */
export type MemberWithCode = Member & { invite_code?: string | null };

export const presetNames = Object.keys(presets) as Preset[];

export const presetOf = (permissions: Permissions): Preset | undefined =>
  presetNames.find((preset) => modules.every((module) => presets[preset][module] === permissions[module]));

export const memberName = ({ t }: Locale, member: Member): string =>
  member.staff_name ?? member.name ?? member.email ?? t('members.unnamed');

export function describeAccess(locale: Locale, { role, permissions }: Pick<Member, 'role' | 'permissions'>): string {
  const { t } = locale;
  if (role !== 'subuser') return t(`members.roles.${role}`);
  const preset = presetOf(permissions);
  return preset ? t(`members.presets.${preset}`) : describeLevels(locale, permissions);
}

/** The modules that may be edited, then those that may be viewed. */
export function describeLevels({ t }: Locale, permissions: Permissions): string {
  const byLevel = (['edit', 'view'] as const).map((level) => {
    const names = modules
      .filter((module) => permissions[module] === level)
      .map((module) => t(`members.modules.${module}.name`));
    return (
      names.length > 0 && t('members.accessAt', { level: t(`members.levels.${level}`), modules: names.join(', ') })
    );
  });
  return joinFacts(...byLevel) || t('members.noModules');
}

/** How long the member's unused code lasts, if there is one. */
export function describeCode({ t, instant }: Locale, { code_expires_at }: Member): string | undefined {
  if (!code_expires_at) return undefined;
  return Date.parse(code_expires_at) > Date.now()
    ? t('members.code.validUntil', { time: instant(code_expires_at) })
    : t('members.code.expired');
}
