package: contract
output: contract.gen.go
generate:
  models: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        # A calendar date stays text, so that no time zone can shift it.
        date:
          type: string
