CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.attempts (
    key_hash text NOT NULL,
    count integer NOT NULL,
    resets_at timestamp with time zone NOT NULL
);
CREATE TABLE public.deleted_accounts (
    id_hash text NOT NULL
);
CREATE TABLE public.profile_samples (
    user_id uuid NOT NULL,
    vehicle_id text NOT NULL,
    model_key text NOT NULL,
    type text NOT NULL,
    make_model text NOT NULL,
    km_per_l double precision NOT NULL
);
CREATE TABLE public.records (
    user_id uuid NOT NULL,
    key text NOT NULL,
    type text NOT NULL,
    body text NOT NULL,
    revisions text[] NOT NULL,
    bond text,
    seq bigint NOT NULL,
    stored_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_links (
    token_hash text NOT NULL,
    email text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sync_marks (
    user_id uuid NOT NULL,
    seq bigint NOT NULL,
    nonce uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.usage_counts (
    day date NOT NULL,
    event text NOT NULL,
    count bigint NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (1, '508e7a302d366a284c3de36d3975cdaac96d71bedb80cd3b1e32864a9892e30c', 1799279081475);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (2, '0337e31dcd0d2a8ad91744b32c5f820e426c15e45e2d5d108917273c0da29c3a', 1799279867064);
INSERT INTO public.attempts (key_hash, count, resets_at) VALUES ('oVyfUY2mD25p49XC-YbcQv7EBzzMqxgXk0pcoo8DdT0', 2, '2027-01-07 01:12:15.842+00');
INSERT INTO public.profile_samples (user_id, vehicle_id, model_key, type, make_model, km_per_l) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'car', 'toyotavios', 'petrol', 'Toyota Vios', 12.5);
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'setting/region', 'setting', '{"id":"region","value":"NCR","updatedAt":"2027-01-07T00:57:16.142Z"}', '{1b7a8eee6ffd}', NULL, 1, '2027-01-07 00:57:16.160368+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'setting/contributeOn', 'setting', '{"id":"contributeOn","value":true,"updatedAt":"2027-01-07T00:57:16.142Z"}', '{e802b5c12ddb}', NULL, 2, '2027-01-07 00:57:16.160368+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'vehicle/car', 'vehicle', '{"id":"car","name":"Vios","type":"petrol","effSource":"measured","kmPerL":14,"updatedAt":"2027-01-07T00:57:16.142Z"}', '{4b0f6594e557}', NULL, 3, '2027-01-07 00:57:16.160368+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'log/fill-10000', 'log', '{"id":"fill-10000","vehicleId":"car","kind":"fuel","date":"2026-12-01","odometerKm":10000,"amount":40,"full":true,"updatedAt":"2027-01-07T00:57:16.142Z"}', '{cd1890724703}', NULL, 4, '2027-01-07 00:57:16.160368+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'log/fill-10500', 'log', '{"id":"fill-10500","vehicleId":"car","kind":"fuel","date":"2026-12-15","odometerKm":10500,"amount":40,"full":true,"updatedAt":"2027-01-07T00:57:16.142Z"}', '{1f15bd0b2097}', NULL, 5, '2027-01-07 00:57:16.160368+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'plan/plan', 'plan', '{"id":"plan","origin":{"lat":14.65,"lng":121.05,"label":"Quezon City"},"dest":{"lat":16.41,"lng":120.59,"label":"Baguio"},"passengers":1,"name":"Baguio weekend","pinned":true,"vehicleId":"car","updatedAt":"2027-01-07T00:57:16.142Z"}', '{6a77eedb6f70}', NULL, 6, '2027-01-07 00:57:16.160368+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'drive/first', 'drive', '{"id":"first","deletedAt":"2027-01-07T00:57:16.185Z","replacedBy":["merged"],"updatedAt":"2027-01-07T00:57:16.185Z"}', '{c8356ef8472c,4d182f0a2a6c}', '264f4f0a-5a2d-441d-a289-0d6026e02780', 9, '2027-01-07 00:57:16.196877+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'drive/second', 'drive', '{"id":"second","deletedAt":"2027-01-07T00:57:16.185Z","replacedBy":["merged"],"updatedAt":"2027-01-07T00:57:16.185Z"}', '{397df61bee3b,d1592b6de12d}', '264f4f0a-5a2d-441d-a289-0d6026e02780', 9, '2027-01-07 00:57:16.196877+00');
INSERT INTO public.records (user_id, key, type, body, revisions, bond, seq, stored_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'drive/merged', 'drive', '{"id":"merged","vehicleId":"car","vehicleName":"Vios","startAt":"2027-01-05T01:00:00.000Z","endAt":"2027-01-05T01:34:20.000Z","status":"ended","distanceKm":16.539928001004427,"energy":[{"span":{"from":1799110800000,"to":1799111300000},"distanceKm":10.762212848620518,"kind":"fuel","share":1,"kmPerUnit":14,"effSource":"dashboard","unitPrice":60,"priceBasis":"typed","priceDate":null,"units":0.7687294891871799,"cost":46.12},{"span":{"from":1799112600000,"to":1799112860000},"distanceKm":5.777715152383909,"kind":"fuel","share":1,"kmPerUnit":14,"effSource":"dashboard","unitPrice":60,"priceBasis":"typed","priceDate":null,"units":0.41269393945599353,"cost":24.76}],"crossings":[{"id":"star_malvar-myi049s0","expressway":"STAR","entryPlazaId":"star_malvar","exitPlazaId":"star_lipa","entryAt":1799110800000,"exitAt":1799111300000,"expresswayName":"STAR Tollway","entryName":"Malvar","exitName":"Lipa","rfid":"Autosweep","fare":33,"fareDate":"2026-07-01","sourceId":"expresswayph-2026-11","basis":"official"},{"id":"star_ibaan-myi16uo0","expressway":"STAR","entryPlazaId":"star_ibaan","exitPlazaId":"star_batangas","entryAt":1799112600000,"exitAt":1799112860000,"openExit":{"lat":13.80256,"lng":121.08268,"heading":226},"expresswayName":"STAR Tollway","entryName":"Ibaan","exitName":"Batangas","rfid":"Autosweep","fare":24,"fareDate":"2026-07-01","sourceId":"expresswayph-2026-11","basis":"estimated","reason":"openEnd","cutShort":true}],"removedCrossings":[],"passengers":1,"splitWeights":null,"note":"","work":false,"updatedAt":"2027-01-07T00:57:16.185Z","fuelUnits":1.1814234286431735,"unitPrice":60,"fuelCost":70.88,"tollTotal":57,"total":127.88,"incomplete":false,"split":[{"label":"Driver","amount":127.88}],"trimmedTolls":[{"id":"star_ibaan-myi16uo0","expressway":"STAR","entryPlazaId":"star_ibaan","exitPlazaId":"star_batangas","entryAt":1799112600000,"exitAt":1799112920000,"expresswayName":"STAR Tollway","entryName":"Ibaan","exitName":"Batangas","rfid":"Autosweep","fare":24,"fareDate":"2026-07-01","sourceId":"expresswayph-2026-11","basis":"official"}],"mended":{"how":"crop","sources":[{"id":"merged","vehicleId":"car","vehicleName":"Vios","startAt":"2027-01-05T01:00:00.000Z","endAt":"2027-01-05T01:35:20.000Z","status":"ended","distanceKm":17.4385088743945,"energy":[{"span":{"from":1799110800000,"to":1799111300000},"distanceKm":10.762212848620518,"kind":"fuel","share":1,"kmPerUnit":14,"effSource":"dashboard","unitPrice":60,"priceBasis":"typed","priceDate":null,"units":0.7687294891871799,"cost":46.12},{"span":{"from":1799112600000,"to":1799112920000},"distanceKm":6.676296025773983,"kind":"fuel","share":1,"kmPerUnit":14,"effSource":"dashboard","unitPrice":60,"priceBasis":"typed","priceDate":null,"units":0.4768782875552845,"cost":28.61}],"crossings":[{"id":"star_malvar-myi049s0","expressway":"STAR","entryPlazaId":"star_malvar","exitPlazaId":"star_lipa","entryAt":1799110800000,"exitAt":1799111300000,"expresswayName":"STAR Tollway","entryName":"Malvar","exitName":"Lipa","rfid":"Autosweep","fare":33,"fareDate":"2026-07-01","sourceId":"expresswayph-2026-11","basis":"official"},{"id":"star_ibaan-myi16uo0","expressway":"STAR","entryPlazaId":"star_ibaan","exitPlazaId":"star_batangas","entryAt":1799112600000,"exitAt":1799112920000,"expresswayName":"STAR Tollway","entryName":"Ibaan","exitName":"Batangas","rfid":"Autosweep","fare":24,"fareDate":"2026-07-01","sourceId":"expresswayph-2026-11","basis":"official"}],"removedCrossings":[],"passengers":1,"splitWeights":null,"note":"","work":false,"syncState":"local","updatedAt":"2027-01-05T01:08:20.000Z","fuelUnits":1.2456077767424643,"unitPrice":60,"fuelCost":74.73,"tollTotal":57,"total":131.73,"incomplete":false,"split":[{"label":"Driver","amount":131.73}],"trimmedTolls":[],"mended":{"how":"merge","tracks":[{"count":26,"resumed":false},{"count":17,"resumed":false}],"missingKm":0,"sources":[{"id":"first","vehicleId":"car","vehicleName":"Vios","startAt":"2027-01-05T01:00:00.000Z","endAt":"2027-01-05T01:08:20.000Z","status":"ended","distanceKm":10.762212848620518,"energy":[{"kind":"fuel","share":1,"kmPerUnit":14,"effSource":"dashboard","unitPrice":60,"priceBasis":"typed","priceDate":null,"units":0.7687294891871799,"cost":46.12}],"crossings":[{"id":"star_malvar-myi049s0","expressway":"STAR","entryPlazaId":"star_malvar","exitPlazaId":"star_lipa","entryAt":1799110800000,"exitAt":1799111300000,"expresswayName":"STAR Tollway","entryName":"Malvar","exitName":"Lipa","rfid":"Autosweep","fare":33,"fareDate":"2026-07-01","sourceId":"expresswayph-2026-11","basis":"official"}],"removedCrossings":[],"passengers":1,"splitWeights":null,"note":"","work":false,"syncState":"local","updatedAt":"2027-01-05T01:08:20.000Z","fuelUnits":0.7687294891871799,"unitPrice":60,"fuelCost":46.12,"tollTotal":33,"total":79.12,"incomplete":false,"split":[{"label":"Driver","amount":79.12}]},{"id":"second","vehicleId":"car","vehicleName":"Vios","startAt":"2027-01-05T01:30:00.000Z","endAt":"2027-01-05T01:35:20.000Z","status":"ended","distanceKm":6.676296025773983,"energy":[{"kind":"fuel","share":1,"kmPerUnit":14,"effSource":"dashboard","unitPrice":60,"priceBasis":"typed","priceDate":null,"units":0.4768782875552845,"cost":28.61}],"crossings":[{"id":"star_ibaan-myi16uo0","expressway":"STAR","entryPlazaId":"star_ibaan","exitPlazaId":"star_batangas","entryAt":1799112600000,"exitAt":1799112920000,"expresswayName":"STAR Tollway","entryName":"Ibaan","exitName":"Batangas","rfid":"Autosweep","fare":24,"fareDate":"2026-07-01","sourceId":"expresswayph-2026-11","basis":"official"}],"removedCrossings":[],"passengers":1,"splitWeights":null,"note":"","work":false,"syncState":"local","updatedAt":"2027-01-05T01:35:20.000Z","fuelUnits":0.4768782875552845,"unitPrice":60,"fuelCost":28.61,"tollTotal":24,"total":52.61,"incomplete":false,"split":[{"label":"Driver","amount":52.61}]}]}}]},"packedTracks":{"points":"4144aivuinHgwyh3muxG7sg5a70vinH-rk_2muxGCCABBAAAACAABCAABACAABAAACACBABAAAAACCABBAAAACAABCAABACAABAAACACBABAAgiG2dAn8nGjrchgo8EglkGg5W-_n8ECCABBACCABBAACACBABAAACACBABCACBABCA","spareTracks":{"before":"","after":"63oqau5j-mHgwv_-muxGjkuqazzp-mH-rh9-muxGyoFk2FA"}}}', '{f2629e4cc3b8}', '264f4f0a-5a2d-441d-a289-0d6026e02780', 9, '2027-01-07 00:57:16.196877+00');
INSERT INTO public.sessions (token_hash, user_id, expires_at) VALUES ('wYr067iTJP8Ps1YoE9NRpUZKk3q_jqFpv85xj0eZAzA', '7b084a42-f997-4413-8a6c-961d239bceec', '2027-07-06 00:57:16.037+00');
INSERT INTO public.sync_marks (user_id, seq, nonce) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 8, '067ee34a-2e74-459b-8c90-58a87281ebdd');
INSERT INTO public.sync_marks (user_id, seq, nonce) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 9, '3fd0fb6b-b050-4adb-adda-882b5eb08903');
INSERT INTO public.users (id, email, password_hash, created_at) VALUES ('7b084a42-f997-4413-8a6c-961d239bceec', 'driver@example.com', '$argon2id$v=19$m=19456,t=2,p=1$dOgSnDPWPonxZt3KG488YQ$w2RLeCHKl4KtVxrJftLX80AgWEg3GR/bQ/p8C38IT0s', '2027-01-07 00:57:16.032553+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.deleted_accounts
    ADD CONSTRAINT deleted_accounts_pkey PRIMARY KEY (id_hash);
ALTER TABLE ONLY public.profile_samples
    ADD CONSTRAINT profile_samples_model_key_type_user_id_pk PRIMARY KEY (model_key, type, user_id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_key_pk PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_links
    ADD CONSTRAINT sign_in_links_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sync_marks
    ADD CONSTRAINT sync_marks_nonce_unique UNIQUE (nonce);
ALTER TABLE ONLY public.sync_marks
    ADD CONSTRAINT sync_marks_user_id_seq_pk PRIMARY KEY (user_id, seq);
ALTER TABLE ONLY public.usage_counts
    ADD CONSTRAINT usage_counts_day_event_pk PRIMARY KEY (day, event);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX profile_samples_by_user ON public.profile_samples USING btree (user_id);
CREATE INDEX records_by_bond ON public.records USING btree (user_id, bond);
CREATE INDEX records_by_seq ON public.records USING btree (user_id, seq);
CREATE INDEX records_by_type ON public.records USING btree (type, user_id);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.profile_samples
    ADD CONSTRAINT profile_samples_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_marks
    ADD CONSTRAINT sync_marks_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
