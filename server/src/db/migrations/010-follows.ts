export default /* sql */ `
create table follows (
  user_id uuid not null references users on delete cascade,
  dog_id uuid not null references dogs,
  created_at timestamptz(3) not null,
  -- No check-in that arrives before this alerts the follower.
  quiet_until timestamptz(3) not null,
  primary key (user_id, dog_id)
);
create index followers on follows (dog_id, quiet_until);

-- Entries whose dog's followers are still to be told. A job does that, off the write's path.
create table check_ins (
  id bigint generated always as identity primary key,
  activity_id uuid not null references activities,
  arrived_at timestamptz(3) not null
);
`;
