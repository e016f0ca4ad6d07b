export default /* sql */ `
create table polls (
  id uuid primary key default gen_random_uuid(),
  dog_id uuid not null unique references dogs,
  opens_at timestamptz(3) not null,
  closes_at timestamptz(3) not null,
  -- While its dog is deceased or hidden.
  stopped boolean not null default false,
  winner text,
  winning_votes int,
  voters int,
  constraint whole_result_or_none check (num_nonnulls(winner, winning_votes, voters) in (0, 3))
);
create index running_polls on polls (closes_at) where winner is null and not stopped;

create table poll_options (
  poll_id uuid not null references polls,
  place smallint not null check (place between 1 and 5),
  name text not null,
  name_key text not null,
  created_by uuid references users on delete set null,
  primary key (poll_id, place),
  constraint one_option_a_name unique (poll_id, name_key),
  constraint one_suggestion_a_person unique (created_by, poll_id)
);

create table votes (
  user_id uuid not null references users on delete cascade,
  poll_id uuid not null,
  place smallint not null,
  constraint one_vote_a_person primary key (user_id, poll_id),
  foreign key (poll_id, place) references poll_options
);
create index votes_of_option on votes (poll_id, place);

create function stop_or_resume_poll() returns trigger language plpgsql as $$
begin
  update polls set stopped = new.status <> 'active' where dog_id = new.id and winner is null;
  return null;
end $$;

create trigger stop_or_resume_poll after update of died_at, hidden_at on dogs
  for each row execute function stop_or_resume_poll();
`;
