-- What an export, an erasure or a merge finds its rows by.
create index on announced_bookings (company_id, site_id);
create index on announced_bookings (company_id, told_id);
create index on audit_values (company_id, customer_id) where customer_id is not null;
create index on audit_values (company_id, intervention_id) where intervention_id is not null;
create index on checklist_answers (company_id, site_id);
create index on document_wordings (company_id, customer_id);
create index on equipment (company_id, customer_id);
create index on files (company_id, customer_id) where customer_id is not null;
create index on files (company_id) where audience = 'admins';
create index on inbox_items (company_id, intervention_id);
create index on intervention_event_values (company_id, site_id);
create index on interventions (company_id, report_pdf_key) where report_pdf_key is not null;
create index on location_fixes (company_id, intervention_id);
create index on maintenance_plans (company_id, customer_id);
create index on reports (company_id, customer_id);

-- Deleting a file looks in each table that may refer to it.
create index on photos (company_id, file_key);
create index on report_entries (company_id, audio_key) where audio_key is not null;
create index on reports (company_id, field_copy_key) where field_copy_key is not null;
create index on signatures (company_id, image_key);
