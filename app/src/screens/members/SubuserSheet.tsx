import { levels, modules, type Permissions } from '@timesheet/domain/access/permissions';
import { presets, type Preset } from '@timesheet/domain/access/presets';
import { memberRoutes, type Member } from '@timesheet/domain/members/contract';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Fold } from '@/components/form/Fold';
import { FormSheet } from '@/components/form/FormSheet';
import { PickField } from '@/components/form/PickField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/layout/Stack';
import { useLocale } from '@/hooks/useLocale';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useAccountPicker } from '@/screens/cash';
import { afterDismissal } from '@/services/overlays';
import { CodeSheet } from './CodeSheet';
import { describeLevels, memberName, presetNames, presetOf, type MemberWithCode } from './describe-member';
import { MemberActions } from './MemberActions';
import { MemberFacts } from './MemberFacts';

type Values = Permissions & { name: string; cash_account_id: string | null };

/** Invites a sub-user, or changes what one may do. */
export function SubuserSheet({ member, onClose }: { member?: Member; onClose(): void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [issued, setIssued] = useState<MemberWithCode>();
  const form = useRecordForm({
    routes: { create: memberRoutes.invite, update: memberRoutes.update },
    row: member,
    valuesOf: (row): Values => ({
      name: row?.name ?? '',
      cash_account_id: row?.cash_account_id ?? null,
      ...(row?.permissions ?? presets.foreman),
    }),
    bodyOf: ({ name, cash_account_id, ...permissions }) => ({
      role: 'subuser' as const,
      name,
      permissions,
      cash_account_id: permissions.cash === 'edit' ? null : cash_account_id,
    }),
    onSaved: member ? onClose : setIssued,
  });
  const { name, cash_account_id, ...permissions } = useWatch({ control: form.control }) as Values;
  const boxes = useAccountPicker([cash_account_id]);
  const chosenPreset = presetOf(permissions);
  const choices = levels.map((level) => ({ value: level, label: t(`members.levels.${level}`) }));

  function startFrom(preset: Preset): void {
    for (const module of modules) form.setValue(module, presets[preset][module], { shouldDirty: true });
  }

  function closeBoth(): void {
    setIssued(undefined);
    afterDismissal(onClose);
  }

  return (
    <FormSheet
      form={form}
      title={member ? memberName(locale, member) : t('members.invite')}
      saveLabel={member ? undefined : t('members.createCode')}
      onClose={onClose}
    >
      {member && <MemberFacts member={member} />}
      {member && <MemberActions member={member} shown={{ name, permissions }} onStatusChanged={onClose} />}
      <TextField form={form} name="name" kind="name" label={t('common.name')} hint={t('members.nameHint')} />
      <FieldFrame label={t('members.startFrom')} hint={describeLevels(locale, permissions)}>
        <Row wrap>
          {presetNames.map((preset) => (
            <Chip
              key={preset}
              label={t(`members.presets.${preset}`)}
              selected={preset === chosenPreset}
              onPress={() => startFrom(preset)}
            />
          ))}
        </Row>
      </FieldFrame>
      {permissions.cash !== 'edit' && (
        <PickField
          form={form}
          name="cash_account_id"
          label={t('cash.box.name')}
          hint={cash_account_id ? t('cash.box.hint') : undefined}
          options={[{ value: null, label: t('cash.box.none') }, ...boxes.options]}
          add={boxes.add}
        />
      )}
      <Fold form={form} label={t('members.customise')} names={modules} isUnusual={!chosenPreset}>
        {modules.map((module) => (
          <ChoiceField
            key={module}
            form={form}
            name={module}
            label={t(`members.modules.${module}.name`)}
            hint={t(`members.modules.${module}.shows`)}
            choices={choices}
          />
        ))}
      </Fold>
      {issued && <CodeSheet issued={issued} onClose={closeBoth} />}
    </FormSheet>
  );
}
