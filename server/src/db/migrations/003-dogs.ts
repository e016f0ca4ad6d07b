export default /* sql */ `
create table dogs (
  id uuid primary key,
  kind text not null check (kind in ('stray', 'missingPet')),
  created_by uuid references users on delete set null,
  created_at timestamptz(3) not null,
  owner_pet_id uuid,
  name text,
  search_name text,
  name_locked boolean not null default false,
  sex text not null default 'unknown' check (sex in ('m', 'f', 'unknown')),
  colours text[] not null default '{}',
  marks text,
  temperament text,
  description text,
  photo_keys text[] not null check (cardinality(photo_keys) <= 4),

  -- The status follows from what has happened, so undoing one thing restores the status before it.
  found_at timestamptz(3),
  died_at timestamptz(3),
  hidden_at timestamptz(3),
  withdrawn_at timestamptz(3),
  status text not null generated always as (
    case
      when hidden_at is not null or withdrawn_at is not null then 'hidden'
      when died_at is not null then 'deceased'
      when kind = 'stray' then 'active'
      when found_at is null then 'missing'
      else 'found'
    end
  ) stored,

  -- From here on, the summary of the dog's public entries, which summarise_dog() keeps.
  lat float8 not null,
  lng float8 not null,
  barangay_code text collate "C" not null,
  trail_barangays text[] not null default '{}',
  last_activity_at timestamptz(3) not null,
  last_seen_at timestamptz(3),
  last_fed_at timestamptz(3),
  -- When it last moved down the feed, where a reader who is paging would meet it again.
  sank_at timestamptz(3),
  latest_note text,
  latest_note_by uuid,
  -- When each condition was last noted, in milliseconds since 1970.
  conditions_noted jsonb,
  feedings int not null default 0,
  vet_visits int not null default 0,
  sightings int not null default 0,
  feeders int not null default 0,
  carers int not null default 0,

  constraint only_pets_come_home check (
    kind = 'missingPet' or num_nonnulls(owner_pet_id, found_at, withdrawn_at) = 0
  )
);

create unique index one_open_report_a_pet on dogs (created_by, owner_pet_id)
  where kind = 'missingPet' and found_at is null and died_at is null and withdrawn_at is null;
create index dogs_of_creator on dogs (created_by, kind, created_at);

-- A feed's index holds all that its filters read, so a dog that is passed by costs no visit to its row.
create index missing_feed on dogs (last_seen_at, id, lng, lat) where status = 'missing';
create index missing_by_barangay on dogs using gin (trail_barangays) with (fastupdate = off)
  where status = 'missing';
create index missing_by_place on dogs using gist (point(lng, lat)) where status = 'missing';

create index stray_feed on dogs (last_activity_at, id, lng, lat, found_at)
  where status in ('active', 'found');
create index stray_feed_by_barangay on dogs (barangay_code, last_activity_at, id)
  where status in ('active', 'found');
create index dogs_by_place on dogs using gist (point(lng, lat))
  where status in ('active', 'missing', 'found');

create function refuse_renaming() returns trigger language plpgsql as $$
begin
  raise check_violation using message = 'A name won in a poll can never change.';
end $$;

create trigger keep_won_name after update of name, name_locked on dogs for each row
  when (old.name_locked and (new.name is distinct from old.name or not new.name_locked))
  execute function refuse_renaming();
`;
