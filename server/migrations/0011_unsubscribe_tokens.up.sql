-- The secret in the unsubscribe link of the user's notification e-mails.
ALTER TABLE users ADD unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();
