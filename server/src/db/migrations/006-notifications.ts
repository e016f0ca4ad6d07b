export default /* sql */ `
create table alerts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  dog_id uuid not null references dogs,
  title text not null,
  body text not null,
  at timestamptz(3) not null,
  read boolean not null default false
);
create index inbox on alerts (user_id, seq);
create index unread_alerts on alerts (user_id) where not read;

-- An alert on its way out by one channel. The row goes once the channel has taken it.
create table alert_deliveries (
  id bigint generated always as identity primary key,
  alert_id uuid not null references alerts on delete cascade,
  channel text not null check (channel in ('push', 'mail')),
  attempts int not null default 0,
  due_at timestamptz(3) not null,
  unique (alert_id, channel)
);
create index alert_deliveries_due on alert_deliveries (channel, due_at, id);

-- How many look-alikes a missing pet's owner was told of, on the last Manila day that had any.
create table look_alike_tallies (
  dog_id uuid primary key references dogs,
  day date not null,
  alerts int not null
);
`;
