export default /* sql */ `
-- A discarded photo is served no more, and waits for a job to remove its files.
create table photos (
  key text collate "C" primary key,
  created_by uuid references users on delete set null,
  created_at timestamptz(3) not null,
  state text not null default 'unattached' check (state in ('unattached', 'attached', 'discarded'))
);
create index photos_of_uploader on photos (created_by);
create index photos_to_sweep on photos (state, created_at) where state <> 'attached';

-- Where a photo shows: on a dog's profile, or on one of its entries.
create table photo_uses (
  key text collate "C" not null references photos,
  dog_id uuid not null references dogs,
  activity_id uuid references activities,
  unique nulls not distinct (dog_id, activity_id, key)
);
create index uses_of_photo on photo_uses (key);
`;
