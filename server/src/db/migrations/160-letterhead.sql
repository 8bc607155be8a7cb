-- A company has no row until it first changes its paper.
create table letterheads (
  company_id uuid primary key default current_company() references companies,
  logo_key uuid,
  accent text not null,
  footer text not null,
  hidden_sections text[] not null,
  foreign key (company_id, logo_key) references files
);
call isolate('letterheads');
call audit('letterheads', 'letterhead');
