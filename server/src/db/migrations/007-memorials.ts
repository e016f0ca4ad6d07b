export default /* sql */ `
-- The dog's creator can undo a report; a moderator overrules it, and its author counts no more.
create table death_reports (
  id uuid primary key,
  seq bigint generated always as identity,
  dog_id uuid not null references dogs,
  created_by uuid not null references users on delete cascade,
  story text not null,
  passed_on date,
  at timestamptz(3) not null,
  state text not null default 'standing' check (state in ('standing', 'undone', 'overruled'))
);
create index death_reports_of_dog on death_reports (dog_id, created_by);
create index death_reports_of_author on death_reports (created_by);

-- Shown while its dog is deceased. It outlives an undo, with its candles and remembrances.
create table memorials (
  dog_id uuid primary key references dogs,
  story text,
  created_by uuid references users on delete set null,
  passed_on date,
  reported_on date not null,
  mourned_from date not null generated always as (coalesce(passed_on, reported_on)) stored,
  candles int not null default 0
);
create index memorials_by_day on memorials (mourned_from);
create index memorials_of_author on memorials (created_by);

create index deceased_dogs on dogs (died_at, id) include (search_name) where status = 'deceased';
create index deceased_by_barangay on dogs (barangay_code, died_at, id) where status = 'deceased';

-- Every run of three letters. A name that holds a text has all of that text's pieces.
create function pieces_of(name text) returns text[] language sql immutable parallel safe
  return array(select substr(name, start, 3) from generate_series(1, length(name) - 2) start);
create index deceased_by_name on dogs using gin (pieces_of(search_name)) with (fastupdate = off)
  where status = 'deceased';

-- A deleted remembrance stays without its text, so that no resend revives it.
create table remembrances (
  id uuid primary key,
  seq bigint generated always as identity,
  dog_id uuid not null references memorials,
  created_by uuid references users on delete set null,
  text text,
  at timestamptz(3) not null
);
create index remembrances_of_dog on remembrances (dog_id, seq) where text is not null;
create index remembrances_of_author on remembrances (created_by);

-- The last Manila day on which each person lit one.
create table candles (
  user_id uuid not null references users on delete cascade,
  dog_id uuid not null references memorials,
  lit_on date not null,
  primary key (user_id, dog_id)
);
`;
