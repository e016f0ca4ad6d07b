export default /* sql */ `
-- How many dogs are on the map in each square of 1 / 2^level degrees. The sums, in units of
-- 0.00001 degrees, give their centre.
create table map_cells (
  level smallint not null,
  x int not null,
  y int not null,
  dogs int not null,
  missing int not null,
  lat_sum bigint not null,
  lng_sum bigint not null,
  primary key (level, x, y)
) with (fillfactor = 90);

-- Writers only append here, so that they never queue for a city's cell. A job folds the rows in.
create table map_changes (
  id bigint generated always as identity primary key,
  lat float8 not null,
  lng float8 not null,
  dogs int not null,
  missing int not null,
  lat_sum bigint not null generated always as (dogs * round(lat * 1e5)) stored,
  lng_sum bigint not null generated always as (dogs * round(lng * 1e5)) stored
);

create function note_map_change() returns trigger language plpgsql as $$
begin
  insert into map_changes (lat, lng, dogs, missing)
    select lat, lng, step, step * (status = 'missing')::int
    from (values (old.lat, old.lng, old.status, -1), (new.lat, new.lng, new.status, 1))
      as pins (lat, lng, status, step)
    where status in ('active', 'missing');
  return null;
end $$;

create trigger note_arrival after insert or delete on dogs
  for each row execute function note_map_change();
create trigger note_move after update on dogs for each row
  when (old.lat <> new.lat or old.lng <> new.lng or old.status <> new.status)
  execute function note_map_change();
`;
