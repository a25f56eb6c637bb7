// Written by `npm run relations`.

/** The columns of each table and view. */
export interface Relations {
  account_totals: 'company_id' | 'cash_account_id' | 'money_in' | 'money_out' | 'counted';
  assignment_revisions: 'company_id' | 'id' | 'assignment_id' | 'date' | 'amount' | 'seq';
  assignment_rows: 'id' | 'contractor_id' | 'contractor_name' | 'taken_project_id' | 'project_name' | 'work_item_id' | 'client_price' | 'item_agreed' | 'description' | 'agreed_amount' | 'paid' | 'balance' | 'left_to_pay' | 'date' | 'status' | 'seq' | 'version';
  assignments: 'company_id' | 'id' | 'contractor_id' | 'taken_project_id' | 'work_item_id' | 'description' | 'agreed_amount' | 'date' | 'status' | 'seq' | 'version' | 'created_at';
  author_names: 'user_id' | 'name';
  cash_account_rows: 'id' | 'name' | 'type' | 'opening_balance' | 'active' | 'added_on' | 'balance' | 'seq' | 'version';
  cash_accounts: 'company_id' | 'id' | 'name' | 'type' | 'opening_balance' | 'seq' | 'version' | 'created_at' | 'active' | 'added_on';
  cash_movements: 'company_id' | 'id' | 'cash_account_id' | 'direction' | 'amount' | 'cash_effect' | 'date' | 'kind' | 'staff_id' | 'contractor_id' | 'project_id' | 'assignment_id' | 'ref_id' | 'transfer_pair_id' | 'description' | 'seq' | 'version' | 'created_at' | 'already_counted' | 'advance' | 'category' | 'pay_run_id';
  client_rows: 'id' | 'name' | 'phone' | 'tax_no' | 'balance' | 'seq' | 'version';
  clients: 'company_id' | 'id' | 'name' | 'phone' | 'tax_no' | 'seq' | 'version' | 'created_at';
  companies: 'id' | 'company_id' | 'name' | 'owner_id' | 'currency' | 'time_zone' | 'closed_through' | 'address' | 'phone' | 'tax_no' | 'version' | 'created_at';
  contractor_rows: 'id' | 'name' | 'trade' | 'phone' | 'agreed' | 'paid' | 'balance' | 'seq' | 'version';
  contractor_totals: 'company_id' | 'contractor_id' | 'agreed' | 'paid' | 'balance';
  contractors: 'company_id' | 'id' | 'name' | 'trade' | 'phone' | 'seq' | 'version' | 'created_at';
  entry_rows: 'id' | 'staff_id' | 'staff_name' | 'date' | 'day_type' | 'overtime_hours' | 'overtime_rate' | 'project_id' | 'project_name' | 'second_project_id' | 'second_project_name' | 'note' | 'wage_snapshot' | 'amount' | 'created_by' | 'created_by_name' | 'created_at' | 'seq' | 'written_seq' | 'version';
  given_project_rows: 'id' | 'contractor_id' | 'contractor_name' | 'taken_project_id' | 'project_name' | 'agreed' | 'paid' | 'balance' | 'jobs' | 'jobs_in_progress' | 'jobs_done' | 'first_jobs' | 'status' | 'seq';
  given_totals: 'company_id' | 'id' | 'contractor_id' | 'project_id' | 'agreed' | 'paid' | 'balance' | 'jobs' | 'jobs_in_progress' | 'jobs_done' | 'payments' | 'seq';
  history: 'company_id' | 'change_id' | 'seq' | 'at' | 'user_id' | 'entity' | 'row_id' | 'action' | 'before' | 'after' | 'undoes' | 'topic' | 'former_topic' | 'follows';
  history_rows: 'id' | 'change_id' | 'seq' | 'at' | 'changed_by' | 'changed_by_name' | 'entity' | 'row_id' | 'action' | 'undoes' | 'before' | 'after' | 'names';
  history_subjects: 'company_id' | 'subject_id' | 'topic' | 'change_id' | 'seq' | 'action' | 'needs';
  member_logins: 'id' | 'email' | 'code_expires_at';
  member_rows: 'id' | 'user_id' | 'email' | 'name' | 'role' | 'staff_id' | 'staff_name' | 'permissions' | 'status' | 'code_expires_at' | 'seq' | 'version';
  members: 'company_id' | 'id' | 'user_id' | 'name' | 'role' | 'staff_id' | 'permissions' | 'status' | 'seq' | 'version' | 'created_at';
  movement_parties: 'id' | 'name';
  movement_rows: 'id' | 'cash_account_id' | 'direction' | 'amount' | 'date' | 'kind' | 'ref_id' | 'party_name' | 'project_id' | 'assignment_id' | 'transfer_pair_id' | 'other_account_id' | 'description' | 'already_counted' | 'advance' | 'category' | 'seq' | 'version';
  note_rows: 'id' | 'body' | 'linked_type' | 'linked_id' | 'linked_name' | 'created_by' | 'created_by_name' | 'created_at' | 'seq' | 'version';
  notes: 'company_id' | 'id' | 'body' | 'staff_id' | 'project_id' | 'contractor_id' | 'linked_type' | 'linked_id' | 'seq' | 'version' | 'created_at' | 'created_by';
  offer_letters: 'company_id' | 'id' | 'project_id' | 'number' | 'date' | 'valid_until' | 'terms' | 'project_name' | 'client' | 'lines' | 'total' | 'seq' | 'created_at';
  pay_run_rows: 'id' | 'up_to' | 'date' | 'count' | 'total' | 'seq' | 'account_name';
  pay_runs: 'company_id' | 'id' | 'up_to' | 'seq';
  payments: 'id' | 'kind' | 'direction' | 'amount' | 'cash_effect' | 'date' | 'ref_id' | 'project_id' | 'assignment_id' | 'description' | 'seq';
  priced_entries: 'company_id' | 'id' | 'staff_id' | 'date' | 'day_type' | 'overtime_hours' | 'overtime_rate' | 'project_id' | 'wage_snapshot' | 'amount' | 'created_by' | 'seq' | 'written_seq' | 'version' | 'created_at' | 'second_project_id' | 'note';
  priced_work_items: 'company_id' | 'id' | 'project_id' | 'description' | 'unit' | 'quantity' | 'unit_price' | 'total' | 'added_on' | 'seq' | 'version' | 'created_at';
  project_totals: 'company_id' | 'project_id' | 'total' | 'collected';
  run_payment_rows: 'id' | 'pay_run_id' | 'staff_id' | 'name' | 'iban' | 'date' | 'amount' | 'seq';
  run_payments: 'id' | 'pay_run_id' | 'staff_id' | 'cash_account_id' | 'date' | 'amount' | 'advance' | 'seq';
  staff: 'company_id' | 'id' | 'name' | 'start_date' | 'active' | 'seq' | 'version' | 'created_at' | 'phone' | 'iban';
  staff_adjustments: 'company_id' | 'id' | 'staff_id' | 'date' | 'kind' | 'amount' | 'effect' | 'description' | 'seq' | 'version' | 'created_at';
  staff_contacts: 'id' | 'phone' | 'iban';
  staff_rows: 'id' | 'name' | 'start_date' | 'active' | 'daily_wage' | 'earned' | 'balance' | 'phone' | 'iban' | 'seq' | 'version';
  staff_totals: 'company_id' | 'staff_id' | 'earned' | 'adjusted' | 'paid' | 'balance' | 'full_days' | 'half_days' | 'double_days' | 'absent_days' | 'overtime_hours';
  statement_lines: 'module' | 'subject_id' | 'project_id' | 'id' | 'source_id' | 'source' | 'date' | 'seq' | 'kind' | 'description' | 'amount' | 'day_type' | 'overtime_hours' | 'facts';
  statement_lines_newest_first: 'module' | 'subject_id' | 'project_id' | 'id' | 'source_id' | 'source' | 'date' | 'seq' | 'kind' | 'description' | 'amount' | 'day_type' | 'overtime_hours' | 'facts';
  statement_lines_oldest_first: 'module' | 'subject_id' | 'project_id' | 'id' | 'source_id' | 'source' | 'date' | 'seq' | 'kind' | 'description' | 'amount' | 'day_type' | 'overtime_hours' | 'facts';
  taken_project_rows: 'id' | 'client_id' | 'client_name' | 'name' | 'status' | 'start_date' | 'total' | 'collected' | 'balance' | 'seq' | 'version';
  taken_projects: 'company_id' | 'id' | 'client_id' | 'name' | 'status' | 'start_date' | 'seq' | 'version' | 'created_at';
  timesheet_entries: 'company_id' | 'id' | 'staff_id' | 'date' | 'day_type' | 'overtime_hours' | 'overtime_rate' | 'project_id' | 'wage_snapshot' | 'amount' | 'created_by' | 'seq' | 'written_seq' | 'version' | 'created_at' | 'second_project_id' | 'note';
  wage_rows: 'id' | 'staff_id' | 'amount' | 'from_date' | 'to_date' | 'has_entries' | 'date' | 'seq' | 'version';
  wages: 'company_id' | 'id' | 'staff_id' | 'from_date' | 'amount' | 'seq' | 'version' | 'created_at';
  work_item_rows: 'id' | 'project_id' | 'description' | 'unit' | 'quantity' | 'unit_price' | 'total' | 'seq' | 'version';
  work_items: 'company_id' | 'id' | 'project_id' | 'description' | 'unit' | 'quantity' | 'unit_price' | 'total' | 'added_on' | 'seq' | 'version' | 'created_at';
}
