-- pg_dump --data-only of a test database that the first release wrote. Never regenerate it.
INSERT INTO public.cities VALUES
	('istanbul-tr', 'İstanbul', 'TR', 41.01384, 28.94966, 'Europe/Istanbul', 14804116, 'istanbul', '{استانبول,bizanc,byzance,byzantion,byzantium,byzanz,constantinoble,constantinopla,constantinople,constantinopolen,constantinopoli,constantinopolis,costantinopoli,estambul,istamboul,istambul,istampoul,isztambul,konstantinapoly,konstantinopel,konstantinopolo,konstantinoupoli,konstantinoupolis,kustantiniyah,micklagard,mikligardur,mikligarður,stamboul,stambul,stambula,tsarigrad,"vizantija vizantija",vyzantio,"византија vizantija",истанбул,стамбул,اسطنبول}', '''bizanc'':3 ''byzance'':4 ''byzantion'':5 ''byzantium'':6 ''byzanz'':7 ''constantinoble'':8 ''constantinopla'':9 ''constantinople'':10 ''constantinopolen'':11 ''constantinopoli'':12 ''constantinopolis'':13 ''costantinopoli'':14 ''estambul'':15 ''istamboul'':16 ''istambul'':17 ''istampoul'':18 ''istanbul'':1 ''isztambul'':19 ''konstantinapoly'':20 ''konstantinopel'':21 ''konstantinopolo'':22 ''konstantinoupoli'':23 ''konstantinoupolis'':24 ''kustantiniyah'':25 ''micklagard'':26 ''mikligardur'':27 ''mikligarður'':28 ''stamboul'':29 ''stambul'':30 ''stambula'':31 ''tsarigrad'':32 ''vizantija'':33,34,37 ''vyzantio'':35 ''византија'':36 ''истанбул'':38 ''стамбул'':39 ''استانبول'':2 ''اسطنبول'':40');
INSERT INTO public.organisations VALUES
	('39cb1f09-d50f-431d-9c53-a84f048717de', 'Green Roots Association', 'ngo', 'istanbul-tr', '', NULL, NULL, true, '''association'':3 ''green'':1 ''roots'':2', '2027-01-08 16:30:41.267458+00'),
	('ab4c1398-5c24-4144-aba4-a77477d376dc', 'Green Roots Association', 'ngo', 'istanbul-tr', '', NULL, NULL, true, '''association'':3 ''green'':1 ''roots'':2', '2027-01-08 16:30:41.842099+00'),
	('f576d6cd-456c-4ef8-98bb-a5cdcc84947c', 'Green Roots Association', 'ngo', 'istanbul-tr', '', NULL, NULL, true, '''association'':3 ''green'':1 ''roots'':2', '2027-01-08 16:30:44.511875+00'),
	('09396375-0731-4bf6-ba68-5236abf84541', 'Patika', 'brand', 'istanbul-tr', '', NULL, NULL, true, '''patika'':1', '2027-01-08 16:30:45.110447+00'),
	('f53d5b98-74fd-45b4-8bed-2c4008027f7f', 'Green Roots Association', 'ngo', 'istanbul-tr', '', NULL, NULL, true, '''association'':3 ''green'':1 ''roots'':2', '2027-01-08 16:30:45.658888+00'),
	('aebb2a2c-845e-4a1a-a3fd-18d9c4e7ae0c', 'Green Roots Association', 'ngo', 'istanbul-tr', '', NULL, NULL, true, '''association'':3 ''green'':1 ''roots'':2', '2027-01-08 16:30:47.102448+00');
INSERT INTO public.users VALUES
	('da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'eec394d35707418aa1a3cedefa0a0874@example.org', 'Deniz Yıldız', 'istanbul-tr', '{}', 'en', false, 'unknown', NULL, DEFAULT, 'all_cities', false, NULL, true, false, NULL, NULL, '2027-01-08 16:30:41.280681+00'),
	('2e83731d-824d-40f8-90b5-101be065dd55', 'zumrut.q@example.org', 'Zümrüt Quillfeather', 'istanbul-tr', '{}', 'en', true, 'unknown', '0-', DEFAULT, 'all_cities', true, '2027-01-08 16:30:41.626504+00', true, false, NULL, NULL, '2027-01-08 16:30:41.247352+00'),
	('27fa6896-e67f-4c2d-a207-70512f6d500a', '2c3059ed9777473383478972294d500b@example.org', 'Deniz Yıldız', 'istanbul-tr', '{}', 'en', false, 'unknown', NULL, DEFAULT, 'all_cities', false, NULL, true, false, NULL, NULL, '2027-01-08 16:30:43.826135+00'),
	('7c6d6002-b378-41f5-bcff-b01321d647ae', 'f12f98f0ae7a4c5fa357453d93b53ee8@example.org', 'Deniz Yıldız', 'istanbul-tr', '{}', 'en', false, 'unknown', NULL, DEFAULT, 'all_cities', false, NULL, true, false, NULL, NULL, '2027-01-08 16:30:45.127889+00'),
	('a92f34eb-b372-49fc-a01e-6698736a9f9e', '897684e93b1f4720b08b83c19171a2d6@example.org', 'Deniz Yıldız', 'istanbul-tr', '{}', 'en', false, 'unknown', NULL, DEFAULT, 'all_cities', false, NULL, true, false, NULL, NULL, '2027-01-08 16:30:45.566353+00'),
	('29063e2c-b996-44fc-8cb7-fa809821bfe7', 'deniz@example.org', 'Deniz Yıldız', NULL, '{}', 'en', false, 'unknown', NULL, DEFAULT, 'all_cities', false, NULL, true, false, NULL, NULL, '2027-01-08 16:30:47.039614+00');
INSERT INTO public.activities VALUES
	('1fc4ea2d-452e-4336-bc76-2f7bde46ea0b', '2e83731d-824d-40f8-90b5-101be065dd55', 'application', 'b152e25f-5c7d-48b8-ba82-a60a337d6915', '2027-01-08 16:30:42.361653+00', '2027-01-08', 0, 0, NULL, NULL, NULL, NULL, NULL),
	('6a6ee7e4-cc55-473a-ad46-cca469747049', '2e83731d-824d-40f8-90b5-101be065dd55', 'application', '91b6712f-6dcc-4f63-b4b8-7fe244352c46', '2027-01-08 16:30:42.614344+00', '2027-01-08', 0, 0, NULL, NULL, NULL, NULL, NULL),
	('8c20c7e3-a461-40ba-9b1c-db4a0768f999', '2e83731d-824d-40f8-90b5-101be065dd55', 'application', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', '2027-01-08 16:30:42.924341+00', '2027-01-08', 0, 0, NULL, NULL, NULL, NULL, NULL),
	('9a2ed4ab-cf85-4b61-8f99-c69249f123d9', '2e83731d-824d-40f8-90b5-101be065dd55', 'completion', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', '2027-01-08 16:30:43.153892+00', '2027-01-08', 80, 4.00, 'Plant 500 oaks on Aydos hill', 'environment', 'istanbul-tr', 'Aydos Forest, north gate', '39cb1f09-d50f-431d-9c53-a84f048717de'),
	('1632db98-9e0c-4ca5-a3f0-6d4af3fcf02f', '2e83731d-824d-40f8-90b5-101be065dd55', 'check_in', '1655b942-f86e-401e-8bf0-5ef7834bd990', '2027-01-08 16:30:43.496971+00', '2027-01-08', 50, 3.00, 'Moda shore clean-up', 'environment', 'istanbul-tr', 'Moda Pier, Kadıköy', '39cb1f09-d50f-431d-9c53-a84f048717de'),
	('76bf9aaf-a680-43ab-8bbf-713c80b279e0', '2e83731d-824d-40f8-90b5-101be065dd55', 'blood_response', '807d9e8b-70e1-4d92-9d8b-825c14cabe8b', '2027-01-08 16:30:44.940709+00', '2027-01-08', 0, 0, NULL, NULL, NULL, NULL, NULL),
	('3424ebf9-003c-4f96-bb8a-e031ebf9461a', '2e83731d-824d-40f8-90b5-101be065dd55', 'shop', '56e102a2-7d1b-4202-80ee-df168cd8c0d2', '2027-01-08 16:30:45.388561+00', '2027-01-08', 0, 0, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.events VALUES
	(100, 1, 'open', NULL, '1655b942-f86e-401e-8bf0-5ef7834bd990', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Moda shore clean-up', 'We bring the gloves and the tea.', 'environment', 'en', NULL, 'istanbul-tr', 'Moda Pier, Kadıköy', 40.979, 29.025, true, '2027-01-08 15:30:43+00', '2027-01-08 18:30:43+00', 3.00, 50, '''and'':9 ''bring'':6 ''clean'':3 ''gloves'':8 ''kadikoy'':14 ''moda'':1,12 ''pier'':13 ''shore'':2 ''tea'':11 ''the'':7,10 ''up'':4 ''we'':5', '2027-01-08 16:30:43.259275+00', NULL),
	(100, 1, 'open', NULL, 'd222d740-16c2-4d81-87a6-324c861c5b4d', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Moda shore clean-up', 'We bring the gloves and the tea.', 'environment', 'en', NULL, 'istanbul-tr', 'Moda Pier, Kadıköy', 40.979, 29.025, true, '2027-01-08 15:30:43+00', '2027-01-08 18:30:43+00', 3.00, 50, '''and'':9 ''bring'':6 ''clean'':3 ''gloves'':8 ''kadikoy'':14 ''moda'':1,12 ''pier'':13 ''shore'':2 ''tea'':11 ''the'':7,10 ''up'':4 ''we'':5', '2027-01-08 16:30:43.287654+00', NULL),
	(1, 1, 'open', NULL, '9135746b-0d9d-48f7-a290-6d0869648fea', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Moda shore clean-up', 'We bring the gloves and the tea.', 'environment', 'en', NULL, 'istanbul-tr', 'Moda Pier, Kadıköy', 40.979, 29.025, true, '2027-01-15 16:30:43+00', '2027-01-15 19:30:43+00', 3.00, 50, '''and'':9 ''bring'':6 ''clean'':3 ''gloves'':8 ''kadikoy'':14 ''moda'':1,12 ''pier'':13 ''shore'':2 ''tea'':11 ''the'':7,10 ''up'':4 ''we'':5', '2027-01-08 16:30:43.790784+00', NULL);
INSERT INTO public.listings VALUES
	('{}', 10, 0, 'open', NULL, 'b152e25f-5c7d-48b8-ba82-a60a337d6915', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Plant 500 oaks on Aydos hill', 'Gloves, tools and lunch are on us.', 'environment', 'en', NULL, 'istanbul-tr', 'Aydos Forest, north gate', 40.93, 29.25, true, '2027-01-08 15:30:42+00', '2027-01-08 19:30:42+00', 4.00, 80, '''500'':2 ''and'':9 ''are'':11 ''aydos'':5,14 ''forest'':15 ''gate'':17 ''gloves'':7 ''hill'':6 ''lunch'':10 ''north'':16 ''oaks'':3 ''on'':4,12 ''plant'':1 ''tools'':8 ''us'':13', '2027-01-08 16:30:42.228463+00', NULL),
	('{}', 10, 1, 'open', NULL, '91b6712f-6dcc-4f63-b4b8-7fe244352c46', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Plant 500 oaks on Aydos hill', 'Gloves, tools and lunch are on us.', 'environment', 'en', NULL, 'istanbul-tr', 'Aydos Forest, north gate', 40.93, 29.25, true, '2027-01-08 15:30:42+00', '2027-01-08 19:30:42+00', 4.00, 80, '''500'':2 ''and'':9 ''are'':11 ''aydos'':5,14 ''forest'':15 ''gate'':17 ''gloves'':7 ''hill'':6 ''lunch'':10 ''north'':16 ''oaks'':3 ''on'':4,12 ''plant'':1 ''tools'':8 ''us'':13', '2027-01-08 16:30:42.564138+00', NULL),
	('{}', 10, 1, 'open', NULL, '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Plant 500 oaks on Aydos hill', 'Gloves, tools and lunch are on us.', 'environment', 'en', NULL, 'istanbul-tr', 'Aydos Forest, north gate', 40.93, 29.25, true, '2027-01-08 15:30:42+00', '2027-01-08 19:30:42+00', 4.00, 80, '''500'':2 ''and'':9 ''are'':11 ''aydos'':5,14 ''forest'':15 ''gate'':17 ''gloves'':7 ''hill'':6 ''lunch'':10 ''north'':16 ''oaks'':3 ''on'':4,12 ''plant'':1 ''tools'':8 ''us'':13', '2027-01-08 16:30:42.857992+00', NULL),
	('{}', 10, 0, 'open', NULL, 'c6f8a0e9-d325-4d84-ae2e-c85639e90e89', 'f53d5b98-74fd-45b4-8bed-2c4008027f7f', 'Plant 500 oaks on Aydos hill', 'Gloves, tools and lunch are on us.', 'environment', 'en', NULL, 'istanbul-tr', 'Aydos Forest, north gate', 40.93, 29.25, true, '2027-01-15 16:30:45+00', '2027-01-15 20:30:45+00', 4.00, 80, '''500'':2 ''and'':9 ''are'':11 ''aydos'':5,14 ''forest'':15 ''gate'':17 ''gloves'':7 ''hill'':6 ''lunch'':10 ''north'':16 ''oaks'':3 ''on'':4,12 ''plant'':1 ''tools'':8 ''us'':13', '2027-01-08 16:30:45.664621+00', NULL);
INSERT INTO public.announcements VALUES
	('1d514a23-32e4-419d-8a1c-ad9d9757834c', NULL, '1655b942-f86e-401e-8bf0-5ef7834bd990', 'Teşekkürler! شكرًا', '{checked_in}', 1, '2027-01-08 16:30:46.880294+00');
INSERT INTO public.applications VALUES
	('26ef236e-299f-4aff-b754-ecb4fdc7239a', 'b152e25f-5c7d-48b8-ba82-a60a337d6915', '2e83731d-824d-40f8-90b5-101be065dd55', 'Text that only this user wrote', 'pending', '2027-01-08 16:30:42.361653+00', '2027-01-08 16:30:42.361653+00', NULL, NULL, NULL, NULL, false),
	('c1b0f71c-5a43-493d-bd1b-6d3d14d610b6', '91b6712f-6dcc-4f63-b4b8-7fe244352c46', '2e83731d-824d-40f8-90b5-101be065dd55', 'Text that only this user wrote', 'accepted', '2027-01-08 16:30:42.614344+00', '2027-01-08 16:30:42.614344+00', '2027-01-08 16:30:42.706971+00', NULL, NULL, NULL, false),
	('117b28ca-cf86-4d0f-9725-bc787f840451', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', '2e83731d-824d-40f8-90b5-101be065dd55', 'Text that only this user wrote', 'completed', '2027-01-08 16:30:42.924341+00', '2027-01-08 16:30:42.924341+00', '2027-01-08 16:30:43.065957+00', NULL, NULL, '2027-01-08 16:30:43.153892+00', false);
INSERT INTO public.badges VALUES
	('c10086b0-7388-45ba-a0f8-4f10256fbef5', '2e83731d-824d-40f8-90b5-101be065dd55', 'first_step', '2027-01-08 16:30:42.361653+00', NULL),
	('5d3c4a0d-eaa6-496a-9d01-04c9ec422200', '2e83731d-824d-40f8-90b5-101be065dd55', 'lifeline', '2027-01-08 16:30:44.940709+00', NULL);
INSERT INTO public.blood_requests VALUES
	('3903cef0-a468-43d7-8fba-70ec6720bf49', '2e83731d-824d-40f8-90b5-101be065dd55', 'A+', 3, 'Marmara Shore Hospital', 'Rıhtım Cd. 14, Kadıköy', 'istanbul-tr', '+905019876543', 'Text that only this user wrote', '2027-01-08 22:30:44+00', 'open', 0, '2027-01-08 16:30:44.233271+00', NULL, NULL),
	('807d9e8b-70e1-4d92-9d8b-825c14cabe8b', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'A+', 3, 'Marmara Shore Hospital', 'Rıhtım Cd. 14, Kadıköy', 'istanbul-tr', '+905012345678', '', '2027-01-08 22:30:44+00', 'open', 1, '2027-01-08 16:30:44.749042+00', NULL, NULL),
	('3574ea31-909a-4039-b04f-011f428c5240', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'A+', 3, 'Unmailed Hospital', 'Rıhtım Cd. 14, Kadıköy', 'istanbul-tr', '+905012345678', '', '2027-01-08 22:30:47+00', 'open', 0, '2027-01-08 16:30:47.981937+00', NULL, NULL);
INSERT INTO public.blood_alert_deliveries VALUES
	('3903cef0-a468-43d7-8fba-70ec6720bf49', 'own_city_push', NULL, '2027-01-08 16:30:44.233271+00', '2027-01-08 16:30:44.370614+00'),
	('3903cef0-a468-43d7-8fba-70ec6720bf49', 'mail', NULL, '2027-01-08 16:30:44.370614+00', '2027-01-08 16:30:44.437791+00'),
	('3903cef0-a468-43d7-8fba-70ec6720bf49', 'other_cities_push', NULL, '2027-01-08 16:30:44.370614+00', '2027-01-08 16:30:44.474118+00'),
	('807d9e8b-70e1-4d92-9d8b-825c14cabe8b', 'own_city_push', NULL, '2027-01-08 16:30:44.749042+00', '2027-01-08 16:30:44.80488+00'),
	('807d9e8b-70e1-4d92-9d8b-825c14cabe8b', 'mail', '2e83731d-824d-40f8-90b5-101be065dd55', '2027-01-08 16:30:44.80488+00', '2027-01-08 16:30:44.844882+00'),
	('807d9e8b-70e1-4d92-9d8b-825c14cabe8b', 'other_cities_push', NULL, '2027-01-08 16:30:44.80488+00', '2027-01-08 16:30:44.882248+00'),
	('3574ea31-909a-4039-b04f-011f428c5240', 'own_city_push', NULL, '2027-01-08 16:30:47.981937+00', '2027-01-08 16:30:48.008844+00'),
	('3574ea31-909a-4039-b04f-011f428c5240', 'mail', NULL, '2027-01-08 16:30:48.008844+00', NULL),
	('3574ea31-909a-4039-b04f-011f428c5240', 'other_cities_push', NULL, '2027-01-08 16:30:48.008844+00', '2027-01-08 16:30:48.061818+00');
INSERT INTO public.communities VALUES
	('190488dd-fb23-43bb-a964-6fff05b7a6ee', 'f576d6cd-456c-4ef8-98bb-a5cdcc84947c', 'Campus Volunteers', '', '56RNACXQ', '2027-01-08 16:30:44.518953+00');
INSERT INTO public.blood_request_pins VALUES
	('190488dd-fb23-43bb-a964-6fff05b7a6ee', '3903cef0-a468-43d7-8fba-70ec6720bf49', '2e83731d-824d-40f8-90b5-101be065dd55');
INSERT INTO public.blood_responses VALUES
	('ed989a17-272a-4cb3-a732-e2d41c67418b', '807d9e8b-70e1-4d92-9d8b-825c14cabe8b', '2e83731d-824d-40f8-90b5-101be065dd55', '2027-01-08 16:30:44.940709+00', '2027-01-08 16:30:44.940709+00', 1, NULL);
INSERT INTO public.brands VALUES
	('ff9587eb-ae20-4325-bf89-38bc67a6b0a4', '09396375-0731-4bf6-ba68-5236abf84541', 'Patika', 'other', 'https://patika.example/go?source=damla', 'TRY', 8, 50, 45, '922adbacc32fc565ed4b854a182c182ef17573ed3d90d35da25f26f62fb55e85', '2027-01-08 16:30:45.278435+00', '''patika'':1');
INSERT INTO public.certificate_tombstones VALUES
	('9MDWE8N9F0');
INSERT INTO public.certificates VALUES
	('06aea4c9-4787-46e1-af1a-36a9e34a7eff', '2e83731d-824d-40f8-90b5-101be065dd55', '39cb1f09-d50f-431d-9c53-a84f048717de', 'listing', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', 'ZAF6DEPA6F', '2027-01-08 16:30:43.153892+00', false, NULL, 'Zümrüt Quillfeather', 'en', 'Green Roots Association', 'Plant 500 oaks on Aydos hill', '2027-01-08 15:30:42+00', '2027-01-08 19:30:42+00', 'Europe/Istanbul', 4.00, '''500'':4 ''aydos'':7 ''hill'':8 ''oaks'':5 ''on'':6 ''plant'':3 ''quillfeather'':2 ''zumrut'':1'),
	('2504cdf0-503c-4e68-aee3-35427ef6f162', '2e83731d-824d-40f8-90b5-101be065dd55', '39cb1f09-d50f-431d-9c53-a84f048717de', 'event', '1655b942-f86e-401e-8bf0-5ef7834bd990', '1W0HFSQ2YK', '2027-01-08 16:30:43.496971+00', false, NULL, 'Zümrüt Quillfeather', 'en', 'Green Roots Association', 'Moda shore clean-up', '2027-01-08 15:30:43+00', '2027-01-08 18:30:43+00', 'Europe/Istanbul', 3.00, '''clean'':5 ''moda'':3 ''quillfeather'':2 ''shore'':4 ''up'':6 ''zumrut'':1');
INSERT INTO public.community_members VALUES
	('190488dd-fb23-43bb-a964-6fff05b7a6ee', '2e83731d-824d-40f8-90b5-101be065dd55', '2027-01-08 16:30:44.559185+00');
INSERT INTO public.community_scores VALUES
	('190488dd-fb23-43bb-a964-6fff05b7a6ee', '2027-01', 130),
	('190488dd-fb23-43bb-a964-6fff05b7a6ee', 'all_time', 130);
INSERT INTO public.content_reports VALUES
	('c9b5d105-525d-4084-9330-04bc7fcfaed3', '2e83731d-824d-40f8-90b5-101be065dd55', 'listing', 'c6f8a0e9-d325-4d84-ae2e-c85639e90e89', 'spam', 'Text that only this user wrote', 'open', '2027-01-08 16:30:45.690171+00', NULL);
INSERT INTO public.payouts VALUES
	('59124182-62be-479e-a4df-b387663564d5', 'ff9587eb-ae20-4325-bf89-38bc67a6b0a4', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Patika', 'Green Roots Association', 50.00, 'TRY', 'EFT-1', '2027-01-08 16:30:46.03509+00', '2027-01-08 16:30:46.162252+00');
INSERT INTO public.donations VALUES
	('56e102a2-7d1b-4202-80ee-df168cd8c0d2', 'c8fa11e9-5c14-4d5a-b0f6-636b1bcddfdb', '2e83731d-824d-40f8-90b5-101be065dd55', 'ff9587eb-ae20-4325-bf89-38bc67a6b0a4', '39cb1f09-d50f-431d-9c53-a84f048717de', 50, 'TRY', 'paid_out', 50.00, 0, '2027-01-08 16:30:45.388561+00', 'A-1', 100, '2027-01-08 16:30:45.473981+00', '2027-02-22 16:30:45.473981+00', '59124182-62be-479e-a4df-b387663564d5');
INSERT INTO public.event_staff VALUES
	('64319c3b-f9d7-437c-b03d-47869b04b224', '9135746b-0d9d-48f7-a290-6d0869648fea', NULL, 'zumrut.q@example.org', '2027-01-08 16:30:43.864836+00'),
	('84a5d75c-e3b1-4f18-a117-8f9d4703ff33', '1655b942-f86e-401e-8bf0-5ef7834bd990', '2e83731d-824d-40f8-90b5-101be065dd55', NULL, '2027-01-08 16:30:44.025192+00');
INSERT INTO public.grants VALUES
	('c95d5452-b638-4bbb-9275-cf6db14e901b', NULL, 'Living Shores Fund', 'Lodos Foundation', '', 'https://lodos.example/fund', '{}', '{}', '{}', '', 'TRY', NULL, NULL, NULL, NULL, NULL, DEFAULT, false, '''foundation'':5 ''fund'':3 ''living'':1 ''lodos'':4 ''shores'':2', '2027-01-08 16:30:45.849695+00'),
	('8b7459c5-a6a5-4974-b8f9-af11f1e21186', NULL, 'Living Shores Fund', 'Lodos Foundation', '', 'https://lodos.example/fund', '{}', '{}', '{}', '', 'TRY', NULL, NULL, NULL, NULL, NULL, DEFAULT, false, '''foundation'':5 ''fund'':3 ''living'':1 ''lodos'':4 ''shores'':2', '2027-01-08 16:30:46.495395+00');
INSERT INTO public.memberships VALUES
	('39cb1f09-d50f-431d-9c53-a84f048717de', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'owner', '2027-01-08 16:30:41.284429+00'),
	('ab4c1398-5c24-4144-aba4-a77477d376dc', '2e83731d-824d-40f8-90b5-101be065dd55', 'owner', '2027-01-08 16:30:41.854795+00'),
	('09396375-0731-4bf6-ba68-5236abf84541', '7c6d6002-b378-41f5-bcff-b01321d647ae', 'owner', '2027-01-08 16:30:45.141534+00');
INSERT INTO public.grant_reminders VALUES
	('7a2b2af1-684d-4d3c-a0c2-8ea0292ecc16', 'ab4c1398-5c24-4144-aba4-a77477d376dc', '2e83731d-824d-40f8-90b5-101be065dd55', 'c95d5452-b638-4bbb-9275-cf6db14e901b', '2027-01-11', 3, NULL);
INSERT INTO public.impact_totals VALUES
	('2e83731d-824d-40f8-90b5-101be065dd55', 130, 7.00, 1, 1, '2027-01-08');
INSERT INTO public.invitations VALUES
	('34c35a3f-7cd1-499f-8b62-cb9b5d4754bc', 'ab4c1398-5c24-4144-aba4-a77477d376dc', 'invitee@example.org', 'coordinator', 'en', '2027-01-22 16:30:41.901796+00', '2027-01-08 16:30:42.063374+00', '2027-01-08 16:30:41.901796+00'),
	('63a9d861-8f72-42e6-b0f2-ff6c4cc83f43', '39cb1f09-d50f-431d-9c53-a84f048717de', 'zumrut.q@example.org', 'coordinator', 'en', '2027-01-22 16:30:42.147093+00', '2027-01-08 16:30:42.192171+00', '2027-01-08 16:30:42.147093+00');
INSERT INTO public.ledger_entries VALUES
	(1, '56e102a2-7d1b-4202-80ee-df168cd8c0d2', 'ff9587eb-ae20-4325-bf89-38bc67a6b0a4', '39cb1f09-d50f-431d-9c53-a84f048717de', 'TRY', 'sale', 50.00, '2027-01-08 16:30:45.473981+00', '59124182-62be-479e-a4df-b387663564d5');
INSERT INTO public.library_items VALUES
	('34acd811-47b2-4217-b238-9a4f31e3551b', '39cb1f09-d50f-431d-9c53-a84f048717de', 'Kıyı atık sayımı', 'Marmara Institute', NULL, '', '{}', false, NULL, 'survey.csv', 20, '''atik'':2 ''institute'':5 ''kiyi'':1 ''marmara'':4 ''sayimi'':3', '2027-01-08 16:30:46.425253+00');
INSERT INTO public.ngo_choices VALUES
	('2e83731d-824d-40f8-90b5-101be065dd55', '39cb1f09-d50f-431d-9c53-a84f048717de');
INSERT INTO public.notifications VALUES
	('bb9b234c-0409-44a2-aaff-5fa542c4fe39', '2e83731d-824d-40f8-90b5-101be065dd55', 'badge_earned', 'c10086b0-7388-45ba-a0f8-4f10256fbef5', NULL, NULL, NULL, 'first_step', NULL, '2027-01-08 16:30:42.361653+00', '2027-01-08 16:30:42.529794+00'),
	('3cde5f52-34fe-41aa-9fc3-2aecfe77267e', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'application_received', 'b152e25f-5c7d-48b8-ba82-a60a337d6915', 'Plant 500 oaks on Aydos hill', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:42.361653+00', '2027-01-08 16:30:42.54887+00'),
	('0b8e4ca4-985d-4ef5-a917-8c74dda5ccef', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'application_received', '91b6712f-6dcc-4f63-b4b8-7fe244352c46', 'Plant 500 oaks on Aydos hill', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:42.614344+00', '2027-01-08 16:30:42.663384+00'),
	('8066bf9a-0724-4d2d-82ab-397e34d28634', '2e83731d-824d-40f8-90b5-101be065dd55', 'application_accepted', '91b6712f-6dcc-4f63-b4b8-7fe244352c46', 'Plant 500 oaks on Aydos hill', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:42.706971+00', '2027-01-08 16:30:42.835401+00'),
	('69a48329-9c38-4439-b616-a8e7b67b3fad', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'application_received', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', 'Plant 500 oaks on Aydos hill', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:42.924341+00', '2027-01-08 16:30:43.008902+00'),
	('dcc83693-fe31-43c1-8004-4459acf8dcad', '2e83731d-824d-40f8-90b5-101be065dd55', 'application_accepted', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', 'Plant 500 oaks on Aydos hill', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:43.065957+00', '2027-01-08 16:30:43.121233+00'),
	('ecc77bd3-3dd8-4bd4-be2f-0742aaeec5fd', '2e83731d-824d-40f8-90b5-101be065dd55', 'application_completed', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', 'Plant 500 oaks on Aydos hill', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:43.153892+00', '2027-01-08 16:30:43.237839+00'),
	('5f8a1ef0-31d3-4bb0-b710-786839fa741b', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'checkin_requested', 'd222d740-16c2-4d81-87a6-324c861c5b4d', 'Moda shore clean-up', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:43.719007+00', '2027-01-08 16:30:43.775425+00'),
	('af5d49f2-07b1-4576-bb08-c6eb7a6c698f', '2e83731d-824d-40f8-90b5-101be065dd55', 'event_staff_assigned', '9135746b-0d9d-48f7-a290-6d0869648fea', 'Moda shore clean-up', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:43.864836+00', '2027-01-08 16:30:43.956834+00'),
	('559f86aa-addb-44db-ba1d-17e4c1a12e33', '2e83731d-824d-40f8-90b5-101be065dd55', 'event_staff_assigned', '1655b942-f86e-401e-8bf0-5ef7834bd990', 'Moda shore clean-up', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:44.025192+00', '2027-01-08 16:30:44.104893+00'),
	('0dbb977d-6bd2-4127-a482-0a8d369ab58b', '2e83731d-824d-40f8-90b5-101be065dd55', 'badge_earned', '5d3c4a0d-eaa6-496a-9d01-04c9ec422200', NULL, NULL, NULL, 'lifeline', NULL, '2027-01-08 16:30:44.940709+00', '2027-01-08 16:30:45.06543+00'),
	('bb22bdf5-20ea-4d21-a5a9-980b987bc719', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'blood_response_received', '807d9e8b-70e1-4d92-9d8b-825c14cabe8b', 'Marmara Shore Hospital', NULL, NULL, 'A+', NULL, '2027-01-08 16:30:44.940709+00', '2027-01-08 16:30:45.084881+00'),
	('0f299298-8b4e-48f1-84fe-ac859735b65c', '2e83731d-824d-40f8-90b5-101be065dd55', 'donation_confirmed', '56e102a2-7d1b-4202-80ee-df168cd8c0d2', 'Patika', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:45.473981+00', '2027-01-08 16:30:45.540921+00'),
	('faf99515-0249-4cf6-912a-aba675e23b8e', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'payout_sent', '59124182-62be-479e-a4df-b387663564d5', 'Patika', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:46.03509+00', '2027-01-08 16:30:46.122665+00'),
	('5944978b-34c1-4c11-ae89-139f867ce814', '2e83731d-824d-40f8-90b5-101be065dd55', 'donation_paid_out', '56e102a2-7d1b-4202-80ee-df168cd8c0d2', 'Patika', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:46.162252+00', '2027-01-08 16:30:46.324239+00'),
	('5f6414c9-094a-421e-a423-7422ddc8b7cd', '7c6d6002-b378-41f5-bcff-b01321d647ae', 'payout_received', '59124182-62be-479e-a4df-b387663564d5', 'Patika', 'Green Roots Association', NULL, NULL, NULL, '2027-01-08 16:30:46.162252+00', '2027-01-08 16:30:46.347228+00'),
	('17552619-4210-4649-bd53-0bc44abfda64', '2e83731d-824d-40f8-90b5-101be065dd55', 'event_announcement', '1655b942-f86e-401e-8bf0-5ef7834bd990', 'Moda shore clean-up', 'Green Roots Association', 'Teşekkürler! شكرًا', NULL, NULL, '2027-01-08 16:30:46.880294+00', '2027-01-08 16:30:46.959678+00');
INSERT INTO public.oauth_accounts VALUES
	('apple', 'apple-subject-of-this-user', '2e83731d-824d-40f8-90b5-101be065dd55', 'org.example.damla', 'apple-token-of-this-user'),
	('google', 'sample-volunteer', '29063e2c-b996-44fc-8cb7-fa809821bfe7', NULL, NULL);
INSERT INTO public.oauth_nonces VALUES
	('91cd018a221540c5e270e3990fbe855b56dfcd77f696f8ff17262af2e670d283', '2027-01-08 16:40:46.987952+00');
INSERT INTO public.pending_file_deletions VALUES
	('images/old.png');
INSERT INTO public.pending_token_revocations VALUES
	('471f3e02-e8e5-46f4-b5cb-5c4d14c9fde6', 'org.example.damla', 'revoked-token', '2027-01-08 16:30:48.08452+00');
INSERT INTO public.platform_totals VALUES
	('city', 'istanbul-tr', 'İstanbul', 12, 30.5, '2027-01-08 16:30:48.08452+00');
INSERT INTO public.products VALUES
	('e99f556b-d508-4f93-badb-03502e793843', 'ff9587eb-ae20-4325-bf89-38bc67a6b0a4', NULL, 'Backpack', DEFAULT, 2400.00, NULL, 4, '''backpack'':1');
INSERT INTO public.proposals VALUES
	('2aa94b3e-790f-4f51-aa45-2364edcff3fb', 'ab4c1398-5c24-4144-aba4-a77477d376dc', NULL, 'en', '{"need": "", "costs": [], "risks": [], "title": "Shore guardians", "summary": "", "currency": "TRY", "activities": [], "co_funding": [], "objectives": [], "start_date": null, "target_group": ""}', 1, '2027-01-08 16:30:45.754059+00', '2e83731d-824d-40f8-90b5-101be065dd55'),
	('5c9c19b1-01db-4761-b57f-4e1ba00be380', '39cb1f09-d50f-431d-9c53-a84f048717de', '8b7459c5-a6a5-4974-b8f9-af11f1e21186', 'en', '{"need": "We gave 7 volunteer hours (February 2026 – January 2027) [1].", "costs": [{"id": "9c6d2938-13ab-4286-a059-efdd10ba36aa", "quantity": "4", "unit_cost": "250", "description": "Shore surveys"}], "risks": [{"id": "871bf651-65a8-4521-adcc-cae119e26bf2", "level": "low", "mitigation": "Reserve dates", "description": "Storms"}], "title": "Shore guardians", "summary": "We will survey the shore.", "currency": "TRY", "activities": [{"id": "120a0383-ff6d-42bc-a6dc-68afe468057d", "description": "Shore surveys", "month_count": 3, "start_month": 2}], "co_funding": [{"id": "d107fe2c-ee7a-48f6-8026-e443822c449d", "amount": "100", "description": "Own funds"}], "objectives": [{"id": "f130fd63-dfd1-4b62-90d0-89bdfb9bca99", "target": "12", "indicator": "Surveys held", "description": "Shore surveys"}], "start_date": null, "target_group": "Residents of Moda"}', 2, '2027-01-08 16:30:46.800588+00', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2');
INSERT INTO public.proposal_citations VALUES
	('5c9c19b1-01db-4761-b57f-4e1ba00be380', 1, '7 volunteer hours (February 2026 – January 2027)', 'Hours on valid certificates issued by Green Roots Association on Damla, as of 8 January 2027.', '7');
INSERT INTO public.rate_limit_counters VALUES
	('invitations_per_inviter:2e83731d-824d-40f8-90b5-101be065dd55', 1, '2027-01-09 16:30:41.901796+00'),
	('invitations_per_inviter:da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 1, '2027-01-09 16:30:42.147093+00'),
	('checkin_requests:7830d7e0-9c40-4ce4-a8ed-b69a53903301', 1, '2027-01-09 16:30:43.719007+00'),
	('staff_assignments:39cb1f09-d50f-431d-9c53-a84f048717de', 2, '2027-01-09 16:30:43.864836+00'),
	('shop_clicks:2e83731d-824d-40f8-90b5-101be065dd55', 1, '2027-01-09 16:30:45.388561+00'),
	('reports per user:2e83731d-824d-40f8-90b5-101be065dd55', 1, '2027-01-09 16:30:45.690171+00'),
	('announcements:1655b942-f86e-401e-8bf0-5ef7834bd990', 1, '2027-01-09 16:30:46.880294+00'),
	('sign-in per IP address:7c6093ea1f3d6b109f42aed779390580a611be97322713936dc349ebf648dde8', 2, '2027-01-08 17:30:41.31208+00');
INSERT INTO public.registrations VALUES
	('b0f26d87-846e-4cbc-9e73-f1a2bce304a7', '1655b942-f86e-401e-8bf0-5ef7834bd990', '2e83731d-824d-40f8-90b5-101be065dd55', 'registered', 'TDGS27B9F1E5', 1, true, false, '2027-01-08 16:30:43.325114+00', '2027-01-08 16:30:43.500452+00', '2027-01-08 16:30:43.496971+00', 'qr', NULL, NULL),
	('7830d7e0-9c40-4ce4-a8ed-b69a53903301', 'd222d740-16c2-4d81-87a6-324c861c5b4d', '2e83731d-824d-40f8-90b5-101be065dd55', 'registered', '6AQDEVTBF7DB', 2, true, false, '2027-01-08 16:30:43.641377+00', '2027-01-08 16:30:43.72219+00', NULL, NULL, '2027-01-08 16:30:43.719007+00', NULL),
	('f4dbc89a-4bf7-435f-a14d-81a2b442318b', '9135746b-0d9d-48f7-a290-6d0869648fea', '2e83731d-824d-40f8-90b5-101be065dd55', 'registered', 'MJ1MAMTZXQG7', 3, true, false, '2027-01-08 16:30:43.803817+00', '2027-01-08 16:30:43.804801+00', NULL, NULL, NULL, NULL),
	('8422ed2b-ddd3-40db-a818-d7a4145fcc35', '9135746b-0d9d-48f7-a290-6d0869648fea', '27fa6896-e67f-4c2d-a207-70512f6d500a', 'waitlisted', 'AKAVBXZMXMAC', 4, false, false, '2027-01-08 16:30:43.833624+00', '2027-01-08 16:30:43.833624+00', NULL, NULL, NULL, NULL);
INSERT INTO public.saved_items VALUES
	('2e83731d-824d-40f8-90b5-101be065dd55', 'listing', 'b152e25f-5c7d-48b8-ba82-a60a337d6915', '2027-01-08 16:30:42.297239+00'),
	('2e83731d-824d-40f8-90b5-101be065dd55', 'listing', '91b6712f-6dcc-4f63-b4b8-7fe244352c46', '2027-01-08 16:30:42.58863+00'),
	('2e83731d-824d-40f8-90b5-101be065dd55', 'listing', '11c17bc8-331b-4cc5-a2d2-3cea02dbcefc', '2027-01-08 16:30:42.880806+00');
INSERT INTO public.sign_in_requests VALUES
	(1, 'zumrut.q@example.org', 'en', 'app', false, '5ba1fec23efee412e8e338e1d9c89343464ce68796107d319f3405a8b603d29e', '7f352fe718c7594acc3290f5c146868243aa2ed6120facf340f124131dbcddd5', 0, '2027-01-08 16:30:41.31208+00', '2027-01-08 16:30:41.374898+00', NULL);
INSERT INTO public.static_checkin_tokens VALUES
	('aa33f3fc-e314-472c-b500-4157f5e162f0', '9135746b-0d9d-48f7-a290-6d0869648fea', 'E8FMjQtq', '2027-01-15 19:30:43+00', '2027-01-08 16:30:44.163958+00', NULL);
INSERT INTO public.tracked_grants VALUES
	('39cb1f09-d50f-431d-9c53-a84f048717de', '8b7459c5-a6a5-4974-b8f9-af11f1e21186', 'drafting');
INSERT INTO public.used_checkin_nonces VALUES
	('1655b942-f86e-401e-8bf0-5ef7834bd990', 'rFJ1mSoV', '2027-01-08 18:30:43+00');
INSERT INTO public.used_id_tokens VALUES
	('1ad95d68fe01b6162d7e192eb81205a14da943d81cec59c1d3aeb6d06c294c12', '2027-01-08 16:30:47.039614+00');
INSERT INTO public.user_blocks VALUES
	('2e83731d-824d-40f8-90b5-101be065dd55', 'a92f34eb-b372-49fc-a01e-6698736a9f9e', '2027-01-08 16:30:45.588598+00'),
	('a92f34eb-b372-49fc-a01e-6698736a9f9e', '2e83731d-824d-40f8-90b5-101be065dd55', '2027-01-08 16:30:45.626997+00');
INSERT INTO public.user_scores VALUES
	('2e83731d-824d-40f8-90b5-101be065dd55', '2027-01', 'istanbul-tr', 130, 7.00),
	('2e83731d-824d-40f8-90b5-101be065dd55', 'all_time', 'istanbul-tr', 130, 7.00);
INSERT INTO public.user_sessions VALUES
	('1413a248-601d-40ea-a154-6e3867776e1d', 'da8f43f9-bbcf-4850-8c22-1bb9a92b9fa2', 'd8f260a24d687c06654a3c71e3230843c5a0365786340d270af724601443e929', NULL, '2100-01-01 00:00:00+00', '2027-01-08 16:30:41.291075+00'),
	('54db1f16-fd5b-4605-b74b-9c4e7f63625d', '2e83731d-824d-40f8-90b5-101be065dd55', '3f57240e581bf6d10adb35cd198d7893725ddce19fd401efa8456099f980f731', 'push-token-of-this-user', '2100-01-01 00:00:00+00', '2027-01-08 16:30:41.252393+00'),
	('d585d24b-ccbb-45fd-a22c-9c01fe725e11', '7c6d6002-b378-41f5-bcff-b01321d647ae', 'e7d15d170ae4c636f0c16ae42f7e694f71d6362c7539e133929457f79a3ca9a4', NULL, '2100-01-01 00:00:00+00', '2027-01-08 16:30:45.153734+00'),
	('1730c539-a4d1-479d-954c-74781ad02601', 'a92f34eb-b372-49fc-a01e-6698736a9f9e', '89e7d595f7602a9506e42d9143b54dd640867ea0a59f805d455d33669de0e2f7', NULL, '2100-01-01 00:00:00+00', '2027-01-08 16:30:45.573732+00'),
	('bedcd7d9-48ea-4b11-a4e7-f90a9e4d6387', '29063e2c-b996-44fc-8cb7-fa809821bfe7', '32318c3b99c18b03fa04a4acd4f089509886931328b8e3c14336f6f6221a5d97', NULL, '2027-01-08 16:30:47.039614+00', '2027-01-08 16:30:47.046537+00');
SELECT pg_catalog.setval('public.ledger_entries_id_seq', 1, true);
SELECT pg_catalog.setval('public.registrations_sequence_number_seq', 4, true);
SELECT pg_catalog.setval('public.sign_in_requests_id_seq', 1, true);
