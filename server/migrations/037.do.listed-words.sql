-- The shop pays refunds through Whish and OMT, so honest reviews name them. A request for a transfer needs a phone
-- number or a link, which is held anyway. A list that an operator has edited stays as it is.
DELETE FROM listed_words WHERE text IN ('omt', 'whish', 'ويش')
  AND NOT EXISTS (SELECT 1 FROM audit_entries WHERE operation_id = 'changeListedWords');
