ALTER TABLE users DROP unsubscribe_token;
