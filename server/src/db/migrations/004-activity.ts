export default /* sql */ `
-- A dog's first entry shares its id: a stray's tag note, or a missing pet's 'lastSeen' pin, which
-- starts the trail and is never listed. A deleted entry stays, emptied, so that no resend revives it.
create table activities (
  id uuid primary key,
  seq bigint generated always as identity,
  dog_id uuid not null references dogs,
  type text not null check (
    type in ('tagNote', 'feeding', 'vetVisit', 'sighting', 'named', 'found', 'deceased', 'lastSeen')
  ),
  created_by uuid references users on delete set null,
  at timestamptz(3) not null,
  note text,
  photo_keys text[] not null default '{}',
  conditions text[] not null default '{}',
  lat float8,
  lng float8,
  barangay_code text,
  with_me boolean not null default false,
  edited boolean not null default false,
  deleted boolean not null default false,
  changed_at timestamptz(3),
  public boolean not null generated always as (not with_me and not deleted) stored,
  constraint whole_pin_or_none check (num_nonnulls(lat, lng, barangay_code) in (0, 3)),
  constraint care_holds_no_pin check (lat is null or type in ('tagNote', 'sighting', 'lastSeen')),
  constraint only_sightings_are_private check (type = 'sighting' or not with_me)
);

create index activities_of_dog on activities (dog_id, at, seq) where not deleted;
create index activities_by_type on activities (dog_id, type, at, seq) where not deleted;
create index activities_with_notes on activities (dog_id, at, seq) where public and note is not null;
create index activities_with_pins on activities (dog_id, at, seq) where public and lat is not null;
create index activities_with_photos on activities (dog_id, at, seq)
  where public and photo_keys <> '{}';
create index activities_with_conditions on activities (dog_id) where public and conditions <> '{}';
create index activities_of_author on activities (created_by);

create table dog_carers (
  user_id uuid not null references users on delete cascade,
  dog_id uuid not null references dogs,
  feedings int not null,
  entries int not null,
  primary key (user_id, dog_id)
);

-- Adds an entry to a dog's totals (step 1), or takes it out (step -1).
create function count_entry(dog dogs, entry activities, step int) returns dogs
language plpgsql as $$
declare
  fed int := step * (entry.type = 'feeding')::int;
  carer dog_carers;
begin
  dog.feedings := dog.feedings + fed;
  dog.vet_visits := dog.vet_visits + step * (entry.type = 'vetVisit')::int;
  dog.sightings := dog.sightings + step * (entry.type = 'sighting')::int;

  if entry.type in ('feeding', 'vetVisit') and entry.created_by is not null then
    insert into dog_carers as c values (entry.created_by, dog.id, fed, step)
      on conflict (user_id, dog_id)
      do update set feedings = c.feedings + fed, entries = c.entries + step
      returning * into carer;
    dog.feeders := dog.feeders + (carer.feedings > 0)::int - (carer.feedings - fed > 0)::int;
    dog.carers := dog.carers + (carer.entries > 0)::int - (carer.entries - step > 0)::int;
  end if;
  return dog;
end $$;

-- The only writer of a dog's summary. Whether an entry is added, edited, deleted or handed to
-- another user, the parts that it touches are read again, each from an index of its own.
create function summarise_dog() returns trigger language plpgsql as $$
declare
  stored dogs;
  dog dogs;
  author_left boolean := new.created_by is null and old.created_by is not null;
begin
  -- When an account is deleted, only a quoted note has an author to lose.
  if author_left and new.note is null then return null; end if;

  select * into stored from dogs where id = new.dog_id for no key update;
  dog := stored;

  -- A neighbour who deletes their account still counts as one.
  if not author_left then
    if old.public then dog := count_entry(dog, old, -1); end if;
    if new.public then dog := count_entry(dog, new, 1); end if;
  end if;

  if new.type = 'feeding' then
    select at into dog.last_fed_at from activities
      where dog_id = dog.id and type = 'feeding' and not deleted order by at desc limit 1;
  end if;

  if coalesce(new.note, old.note) is not null then
    select note, created_by into dog.latest_note, dog.latest_note_by from activities
      where dog_id = dog.id and public and note is not null and type <> 'named'
      order by at desc, seq desc limit 1;
  end if;

  if new.conditions <> coalesce(old.conditions, '{}') then
    select jsonb_object_agg(condition, (extract(epoch from at) * 1000)::bigint)
      into dog.conditions_noted
      from (
        select condition, max(at) as at from activities, unnest(conditions) condition
        where dog_id = dog.id and public and conditions <> '{}' group by condition
      ) noted;
  end if;

  if coalesce(new.lat, old.lat) is not null then
    select lat, lng, barangay_code, case when id <> dog_id or type = 'lastSeen' then at end
      into dog.lat, dog.lng, dog.barangay_code, dog.last_seen_at from activities
      where dog_id = dog.id and public and lat is not null order by at desc, seq desc limit 1;
    if dog.kind = 'missingPet' then
      select array_agg(distinct barangay_code) into dog.trail_barangays from activities
        where dog_id = dog.id and public and lat is not null;
    end if;
  end if;

  select at into dog.last_activity_at from activities
    where dog_id = dog.id and not deleted and not with_me order by at desc limit 1;

  if dog is not distinct from stored then return null; end if;
  update dogs set
    lat = dog.lat, lng = dog.lng, barangay_code = dog.barangay_code,
    trail_barangays = dog.trail_barangays,
    last_activity_at = dog.last_activity_at, last_seen_at = dog.last_seen_at,
    last_fed_at = dog.last_fed_at,
    sank_at = case
      when new.type = 'found' then new.at
      when status = 'missing' and dog.last_seen_at < last_seen_at then new.changed_at
      when status <> 'missing' and dog.last_activity_at < last_activity_at then new.changed_at
      else sank_at
    end,
    latest_note = dog.latest_note, latest_note_by = dog.latest_note_by,
    conditions_noted = dog.conditions_noted,
    feedings = dog.feedings, vet_visits = dog.vet_visits, sightings = dog.sightings,
    feeders = least(dog.feeders, dog.feedings),
    carers = least(dog.carers, dog.feedings + dog.vet_visits)
  where id = dog.id;
  return null;
end $$;

create trigger summarise_dog after insert or update on activities
  for each row when (not new.with_me) execute function summarise_dog();
`;
