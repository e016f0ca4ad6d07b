export default /* sql */ `
create table reports (
  id uuid primary key,
  seq bigint generated always as identity,
  dog_id uuid not null references dogs,
  created_by uuid references users on delete set null,
  reason text not null check (reason in ('incorrectInfo', 'incorrectSighting', 'fraud', 'abuse')),
  note text,
  at timestamptz(3) not null,
  status text not null default 'open' check (status in ('open', 'dismissed', 'actioned')),
  -- A moderator restored the dog: this reporter no longer counts toward hiding it.
  overruled boolean not null default false,

  -- The post as it read when reported, so that an edit hides nothing from the moderator.
  post_kind text not null check (post_kind in ('profile', 'activity', 'message', 'photo', 'story')),
  post_id text not null,
  post_text text,
  post_photo_keys text[] not null default '{}',
  posted_by uuid references users on delete set null
);
create index reports_of_dog on reports (dog_id, status, seq);
create index open_reports on reports (seq) where status = 'open';
create index reports_of_reporter on reports (created_by, dog_id);
create index reports_of_poster on reports (posted_by);

create index hidden_dogs on dogs (hidden_at, id)
  where hidden_at is not null and withdrawn_at is null;

create table rulings (
  id bigint generated always as identity primary key,
  action text not null check (action in ('hide', 'restore', 'dismiss', 'remove', 'ban')),
  dog_id uuid not null references dogs,
  report_id uuid references reports,
  created_by uuid references users on delete set null,
  at timestamptz(3) not null
);
create index rulings_of_moderator on rulings (created_by);
-- Moderators are so few that the planner would read every ruling for each account that ends.
alter table rulings alter created_by set (n_distinct = -1);

create table mutes (
  created_by uuid not null references users on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (created_by, user_id),
  constraint nobody_mutes_themselves check (created_by <> user_id)
);
create index mutes_of_user on mutes (user_id);

create trigger announce_change after insert or delete on mutes
  for each row execute function announce_caller_change('created_by');
`;
