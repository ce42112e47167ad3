source 'https://rubygems.org'

ruby '>= 3.1'

gem 'cocoapods', '~> 1.16'
gem 'fastlane', '~> 2.228'

# CocoaPods and fastlane use these, which newer Rubies no longer load by default.
gem 'abbrev'
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
