import { validate as isEmail } from 'email-validator';
import * as z from 'zod';
import { levels, modules, roles, type Level, type Module } from '../access/permissions';
import { day, fails, id, name, optionalText, out, shortText } from '../api/fields';
import { changesTo, idFilters, pageOf, paging, route } from '../api/route';
import { isTimeZone } from '../calendar/dates';
import { workingDays } from '../timesheet/working-days';

/** A Turkish keyboard capitalises i as İ, which would otherwise lower-case to two characters. */
const normalizeEmail = (text: string): string => text.trim().replace(/[İı]/g, 'i').toLowerCase();

export const email = z
  .string()
  .max(320, fails('invalid_email'))
  .overwrite(normalizeEmail)
  .refine(isEmail, fails('invalid_email'));
const newPassword = z.string().min(8, fails('password_length')).max(128, fails('password_length'));
const password = z.string().min(1).max(128, fails('password_length'));
const timeZone = z.string().trim().max(64, fails('invalid_time_zone')).refine(isTimeZone, fails('invalid_time_zone'));
const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, fails('invalid_currency'));
// An object puts its keys in one order, where a record keeps the sender's and would make a repeat look different.
const someLevels = z
  .strictObject(
    Object.fromEntries(modules.map((module) => [module, z.enum(levels)])) as Record<
      Module,
      z.ZodEnum<{ [L in Level]: L }>
    >,
  )
  .partial();
const allLevels = z.record(z.enum(modules), z.enum(levels));
const heldBox = out.id.nullable().meta({ description: 'The cash account that the member holds' });

const company = z.object({
  id: out.id,
  name: out.text,
  needs_name: z.boolean().meta({ description: "Whether `name` is only the start of the owner's e-mail" }),
  owner_id: out.id,
  currency: out.text,
  time_zone: out.text,
  closed_through: out.day.nullable(),
  working_days: z.array(out.count).meta({ description: 'Monday is 1 and Sunday is 7' }),
  address: out.text.nullable(),
  phone: out.text.nullable(),
  tax_no: out.text.nullable(),
  created_at: out.instant,
  version: out.count,
});

const me = z.object({
  user_id: out.id,
  email: out.text,
  role: z.enum(roles),
  staff_id: out.id.nullable(),
  permissions: allLevels,
  cash_account_id: heldBox,
  today: out.day,
  company,
  currency_is_fixed: z.boolean().meta({ description: 'Whether the company has any amount yet' }),
  session_id: out.id.meta({ description: 'Ends this session without its token, through `/auth/end-session`' }),
  recovery_code: z
    .enum(['none', 'declined', 'made', 'void'])
    .nullable()
    .meta({ description: "The state of the owner's recovery code. It is `void` once used, and after a restore" }),
});

const session = z.object({ token: out.text, me });

const member = z.object({
  id: out.id,
  user_id: out.id.nullable(),
  email: out.text.nullable(),
  name: out.text.nullable(),
  role: z.enum(roles),
  staff_id: out.id.nullable(),
  staff_name: out.text.nullable(),
  permissions: allLevels,
  cash_account_id: heldBox,
  status: z.enum(['invited', 'active', 'revoked']),
  code_expires_at: out.instant.nullable(),
  version: out.count,
});
const memberWithCode = member.extend({ invite_code: out.text.nullable() });

export type Company = z.output<typeof company>;
export type Me = z.output<typeof me>;
export type NewSession = z.output<typeof session>;
export type Member = z.output<typeof member>;

export const authRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create a company and its owner',
    access: 'public',
    body: z.strictObject({
      email,
      password: newPassword,
      company_name: shortText.optional(),
      owner_name: shortText.optional(),
      currency: currency.default('TRY'),
      time_zone: timeZone.default('Europe/Istanbul'),
    }),
    response: session,
    creates: true,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: z.strictObject({ email, password }),
    response: session,
  }),
  acceptInvite: route({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join a company with an invitation code, or set a forgotten password with a new code or a recovery code',
    access: 'public',
    body: z.strictObject({ code: name, email, password: newPassword, delete_empty_company: z.boolean().optional() }),
    response: session,
  }),
  signOut: route({ method: 'POST', path: '/auth/logout', summary: 'End this session', access: 'member' }),
  endSession: route({
    method: 'POST',
    path: '/auth/end-session',
    summary: 'End a session whose token has been thrown away',
    access: 'public',
    body: z.strictObject({ session_id: id }),
  }),
  makeRecoveryCode: route({
    method: 'POST',
    path: '/auth/recovery-code',
    summary: "Make a code that sets the owner's forgotten password once, in place of the last",
    access: 'owner',
    body: z.strictObject({ password }),
    response: z.object({ code: out.text.nullable() }),
    secrets: ['code'],
  }),
  declineRecoveryCode: route({
    method: 'POST',
    path: '/auth/recovery-code/decline',
    summary: 'Stop Home from offering a recovery code',
    access: 'owner',
  }),
  changePassword: route({
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password, which ends the other sessions',
    access: 'member',
    body: z.strictObject({ current_password: password, new_password: newPassword }),
  }),
  deleteLogin: route({
    method: 'POST',
    path: '/auth/delete',
    summary: "Delete one's own login for good. The books stay",
    access: 'member',
    body: z.strictObject({ password }),
  }),
  me: route({ method: 'GET', path: '/me', summary: 'Read who is signed in', access: 'member', response: me }),
};

export const companyRoutes = {
  update: route({
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company, or close its books through a date',
    access: 'owner',
    body: changesTo({
      name,
      currency,
      time_zone: timeZone,
      closed_through: day.nullable(),
      working_days: workingDays,
      address: optionalText,
      phone: optionalText,
      tax_no: optionalText,
    }),
    response: company,
  }),
  remove: route({
    method: 'POST',
    path: '/company/delete',
    summary: 'Delete the company for good, with all its data and logins',
    access: 'owner',
    body: z.strictObject({ password }),
  }),
  wasDeleted: route({
    method: 'GET',
    path: '/company/deleted',
    summary: 'Tell whether a company has been deleted, after its sessions have ended',
    access: 'public',
    query: z.object({ company_id: id }),
    response: z.object({ deleted: z.boolean() }),
  }),
};

export const memberRoutes = {
  list: route({
    method: 'GET',
    path: '/members',
    summary: 'List members and invitations',
    access: 'owner',
    query: z.object({ ...paging, ...idFilters('user_id', 'staff_id', 'cash_account_id') }),
    response: pageOf(member),
  }),
  invite: route({
    method: 'POST',
    path: '/invites',
    summary: 'Invite a sub-user or a staff viewer',
    access: 'owner',
    body: z
      .strictObject({
        role: z.enum(['subuser', 'staff_viewer']),
        name: optionalText.optional(),
        permissions: someLevels.optional(),
        staff_id: id.nullish(),
        cash_account_id: id.nullish(),
      })
      .refine((invite) => invite.role !== 'staff_viewer' || invite.staff_id, fails('required', 'staff_id')),
    response: memberWithCode,
    creates: true,
    secrets: ['invite_code'],
  }),
  update: route({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change the named permissions of a member, or revoke them',
    access: 'owner',
    body: changesTo({
      name: optionalText,
      permissions: someLevels,
      cash_account_id: id.nullable(),
      status: z.enum(['active', 'revoked']),
    }),
    response: member,
  }),
  newCode: route({
    method: 'POST',
    path: '/members/:id/code',
    summary: 'Issue a new code for an invitation or a forgotten password',
    access: 'owner',
    response: memberWithCode,
    secrets: ['invite_code'],
  }),
};
