export default /* sql */ `
-- One row a polygon, so a barangay with islands has several. Points are (lng, lat).
create table boundaries (
  id bigint generated always as identity primary key,
  code text not null check (code ~ '^[0-9]{10}$'),
  outline polygon not null,
  holes polygon[] not null default '{}'
);
create index boundaries_by_place on boundaries using gist (outline);
create index boundaries_of_barangay on boundaries (code);
`;
