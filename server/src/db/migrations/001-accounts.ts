// Every column that points at a user is named `user_id` or ends in `_by`: the error handler reads
// that name to tell that a write lost a race with the end of its account.
export default /* sql */ `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique check (email = lower(email)),
  role text not null default 'user' check (role in ('user', 'moderator')),
  display_name text,
  home_barangay text,
  language text not null default 'en' check (language in ('en', 'fil')),
  alert_choices jsonb not null default
    '{"followedDogs": true, "pollResults": true, "lookAlikes": true, "sightingEmails": true}',
  banned_at timestamptz(3),
  created_at timestamptz(3) not null,
  constraint moderators_are_signed_in check (role = 'user' or email is not null)
);

create table sessions (
  token_hash text collate "C" primary key,
  user_id uuid not null references users on delete cascade,
  push_platform text check (push_platform in ('ios', 'android')),
  push_token text unique,
  created_at timestamptz(3) not null,
  check ((push_platform is null) = (push_token is null))
);
create index sessions_of_user on sessions (user_id);

-- The secrets are drawn when the mail goes out, so a mail that must wait leaves none in the clear.
create table sign_in_links (
  id bigint generated always as identity primary key,
  email text not null,
  language text not null,
  token_hash text collate "C" unique,
  code_hash text,
  wrong_codes int not null default 0,
  used boolean not null default false,
  requested_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  attempts int not null default 0,
  due_at timestamptz(3)
);
create index sign_in_links_of_address on sign_in_links (email, requested_at);
create index sign_in_links_unsent on sign_in_links (due_at) where due_at is not null;

-- Server processes remember who is behind a token until they hear this.
create function announce_caller_change() returns trigger language plpgsql as $$
begin
  perform pg_notify('caller_changed', coalesce(to_jsonb(old), to_jsonb(new)) ->> tg_argv[0]);
  return null;
end $$;

create trigger announce_change after update or delete on users
  for each row execute function announce_caller_change('id');
create trigger announce_change after update of token_hash, user_id or delete on sessions
  for each row execute function announce_caller_change('user_id');
`;
